import {useTranslation} from 'react-i18next';
import {
  buildReturnToBody,
  useDriverSettings,
  useUpdateDriverSettings,
} from '../../../api/driverSettings';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {PlaceSearch} from '../../../components/PlaceSearch';
import {Screen} from '../../../components/Screen';
import {getStopPoint} from '../../../lib/stops';
import type {ScreenProps} from '../../../navigation/types';

export function ReturnToScreen({navigation}: ScreenProps<'ReturnTo'>) {
  const {t} = useTranslation();
  const {data: settings} = useDriverSettings();
  const update = useUpdateDriverSettings();
  const saveReturnTo = (place: Schemas['Location'] | null) =>
    update.mutate(buildReturnToBody(place), {
      onSuccess: () => navigation.goBack(),
    });

  return (
    <Screen header={<Header title={t('driver.returnTo.title')} />}>
      <ErrorNotice error={update.error} />
      <PlaceSearch
        label={t('driver.returnTo.search')}
        near={
          settings &&
          getStopPoint({lat: settings.lastLat, lng: settings.lastLng})
        }
        onSelect={saveReturnTo}>
        {settings?.returnToLabel && (
          <Card>
            <ListRow
              icon="return-down-back"
              tone="success"
              title={settings.returnToLabel}
              subtitle={t('driver.returnTo.clearsOnArrival')}
            />
            <Button
              variant="secondary"
              label={t('driver.returnTo.clear')}
              isLoading={update.isPending}
              onPress={() => saveReturnTo(null)}
            />
          </Card>
        )}
        <EmptyState
          icon="leaf-outline"
          tone="success"
          title={t('driver.returnTo.introTitle')}
          body={t('driver.returnTo.introBody')}
        />
      </PlaceSearch>
    </Screen>
  );
}
