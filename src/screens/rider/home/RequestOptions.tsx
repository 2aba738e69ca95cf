import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useFormatter} from '../../../hooks/useFormatter';
import {spacing} from '../../../theme/tokens';
import {useDraftForm, useDraftValue} from '../RequestDraftContext';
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
      <Row wrap style={styles.chips}>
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
      </Row>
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

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  chips: {rowGap: 0, marginVertical: -spacing.xs},
});
