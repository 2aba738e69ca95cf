import {useTranslation} from 'react-i18next';
import {
  buildReturnToBody,
  useDriverSettings,
  useUpdateDriverSettings,
} from '../../../api/driverSettings';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice, Notice} from '../../../components/Notice';

/** Sets the return-to point with one tap after a long trip. */
export function ReturnSuggestion({place}: {place: Schemas['Location']}) {
  const {t} = useTranslation();
  const {data: settings} = useDriverSettings();
  const update = useUpdateDriverSettings();
  const saveReturnTo = () => update.mutate(buildReturnToBody(place));

  if (settings?.returnToLabel === place.label) {
    return (
      <Notice
        tone="success"
        icon="leaf-outline"
        title={t('driver.returnTo.saved', {place: place.label})}
        message={t('driver.returnTo.savedBody')}
      />
    );
  }
  return (
    <Card>
      <ListRow
        icon="leaf-outline"
        tone="success"
        title={t('driver.returnTo.introTitle')}
        subtitle={t('driver.returnTo.suggestion')}
      />
      <ErrorNotice error={update.error} onRetry={saveReturnTo} />
      <Button
        variant="secondary"
        icon="return-down-back"
        label={t('driver.returnTo.place', {place: place.label})}
        isLoading={update.isPending}
        onPress={saveReturnTo}
      />
    </Card>
  );
}
