import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {Column} from '../../../components/Layout';
import {ChoiceRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useServerTime} from '../../../hooks/useServerTime';
import {isPhoneInHelsinkiTime} from '../../../lib/helsinkiTime';
import {
  convertToWallTime,
  findInstants,
  findLeadTimeError,
  listBookableDays,
  suggestPickupTime,
} from '../../../lib/pickupTime';

interface RepeatedHourChoiceProps {
  instants: string[];
  value: string | undefined;
  onChange: (instant: string) => void;
}

function RepeatedHourChoice({
  instants,
  value,
  onChange,
}: RepeatedHourChoiceProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  return (
    <Column role="radiogroup">
      <Notice tone="warning" message={t('rider.time.repeated')} />
      {instants.map((instant, index) => (
        <ChoiceRow
          key={instant}
          title={t(
            index === 0 ? 'rider.time.summerTime' : 'rider.time.winterTime',
            {
              time: formatTime(instant),
            },
          )}
          isChecked={instant === value}
          onPress={() => onChange(instant)}
        />
      ))}
    </Column>
  );
}

interface PickupTimeSheetProps {
  /** null is now. */
  value: string | null;
  onConfirm: (pickupTime: string | null) => void;
  onClose: () => void;
}

export function PickupTimeSheet({
  value,
  onConfirm,
  onClose,
}: PickupTimeSheetProps) {
  const {t} = useTranslation();
  const {TimePicker} = useServices();
  const {formatDay} = useFormatter();
  const now = useServerTime(10_000);
  const [wallTime, setWallTime] = useState(
    convertToWallTime(value ?? suggestPickupTime(now)),
  );
  const [chosenInstant, setChosenInstant] = useState(value);

  const instants = findInstants(wallTime);
  const pickupTime =
    instants.length === 1
      ? instants[0]
      : instants.find(instant => instant === chosenInstant);
  const leadTimeError = pickupTime && findLeadTimeError(pickupTime, now);
  const days = listBookableDays(now).map(day => ({
    value: convertToWallTime(day).day,
    label: formatDay(day),
  }));

  return (
    <Sheet
      isVisible
      title={t('rider.time.title')}
      onClose={onClose}
      footer={
        <>
          {instants.length === 0 && (
            <Notice tone="error" message={t('rider.time.skipped')} />
          )}
          {leadTimeError && (
            <Notice tone="error" message={t(`errors.${leadTimeError}`)} />
          )}
          <Button
            label={t('rider.time.confirm')}
            disabled={!pickupTime || !!leadTimeError}
            onPress={() => pickupTime && onConfirm(pickupTime)}
          />
          <Button
            variant="secondary"
            icon="flash-outline"
            label={t('rider.time.leaveNow')}
            onPress={() => onConfirm(null)}
          />
        </>
      }>
      <ChipGroup
        options={days}
        value={wallTime.day}
        onChange={day => setWallTime({...wallTime, day})}
      />
      <TimePicker
        label={t('rider.time.timeOfDay')}
        value={wallTime.time}
        onChange={time => setWallTime({...wallTime, time})}
      />
      {!isPhoneInHelsinkiTime(pickupTime ?? now) && (
        <Text color="secondary" align="center">
          {t('rider.time.finnishTime')}
        </Text>
      )}
      {instants.length > 1 && (
        <RepeatedHourChoice
          instants={instants}
          value={pickupTime}
          onChange={setChosenInstant}
        />
      )}
    </Sheet>
  );
}
