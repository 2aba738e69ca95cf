import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useFormatter} from '../../../hooks/useFormatter';
import {useDraftForm, useDraftValue} from '../RequestDraftContext';
import {ChipStrip} from '../components/ChipStrip';
import {NoteSheet} from './NoteSheet';
import {PassengerSheet} from './PassengerSheet';
import {PickupTimeSheet} from './PickupTimeSheet';

/** The chips for time, passengers and note, with their sheets. */
export function RequestOptions() {
  const {t} = useTranslation();
  const {setValue} = useDraftForm();
  const pickupTime = useDraftValue('pickupTime');
  const passengers = useDraftValue('passengers');
  const requiredFeatures = useDraftValue('requiredFeatures');
  const hasNote = useDraftValue('notes').trim() !== '';
  const timeText = useFormatter().formatPickupTime(pickupTime);
  const [openSheet, setOpenSheet] = useState<'time' | 'passengers' | 'note'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ChipStrip>
        <Chip
          icon="time-outline"
          label={timeText}
          accessibilityLabel={`${t('rider.time.title')}: ${timeText}`}
          opensSheet
          onPress={() => setOpenSheet('time')}
        />
        <Chip
          icon="people-outline"
          label={String(passengers)}
          accessibilityLabel={t('common.passengers', {count: passengers})}
          opensSheet
          onPress={() => setOpenSheet('passengers')}
        />
        <Chip
          icon={hasNote ? 'checkmark-circle' : 'create-outline'}
          label={t(hasNote ? 'rider.note.edit' : 'rider.note.add')}
          onPress={() => setOpenSheet('note')}
        />
      </ChipStrip>
      {requiredFeatures.length > 0 && (
        <Row gap="xs" wrap>
          <FeatureTags features={requiredFeatures} />
        </Row>
      )}
      {openSheet === 'time' && (
        <PickupTimeSheet
          value={pickupTime}
          onConfirm={value => {
            setValue('pickupTime', value);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'passengers' && <PassengerSheet onClose={closeSheet} />}
      {openSheet === 'note' && <NoteSheet onClose={closeSheet} />}
    </>
  );
}
