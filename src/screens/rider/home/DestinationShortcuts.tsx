import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {Chip} from '../../../components/Chip';
import {useDraftForm} from '../RequestDraftContext';
import {ChipStrip} from '../components/ChipStrip';
import {usePlaceShortcuts} from '../places/usePlaceShortcuts';

export function DestinationShortcuts({pickup}: {pickup: Place | null}) {
  const {t} = useTranslation();
  const form = useDraftForm();
  const {saved, recent} = usePlaceShortcuts();
  const shortcuts = [...saved, ...recent].filter(
    ({place}) => place.label !== pickup?.label,
  );
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ChipStrip>
      {shortcuts.map(({key, title, icon, place}) => (
        <Chip
          key={key}
          icon={icon}
          label={title}
          accessibilityLabel={t('rider.home.goTo', {place: title})}
          onPress={() => form.setValue('drop', place)}
        />
      ))}
    </ChipStrip>
  );
}
