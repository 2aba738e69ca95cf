import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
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

const SEASON_ICONS = {
  summerTime: 'sunny-outline',
  winterTime: 'snow-outline',
} as const;

interface RepeatedHourChoiceProps {
  /** The summer time reading first. */
  instants: string[];
  onSelect: (instant: string) => void;
}

function RepeatedHourChoice({instants, onSelect}: RepeatedHourChoiceProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const question = t('rider.time.repeated');
  useAnnouncement(question);
  return (
    <Column gap="sm">
      <Text color="secondary">{question}</Text>
      {instants.map((instant, index) => {
        const season = index === 0 ? 'summerTime' : 'winterTime';
        return (
          <ListRow
            key={instant}
            icon={SEASON_ICONS[season]}
            title={t(`rider.time.${season}`, {time: formatTime(instant)})}
            onPress={() => onSelect(instant)}
          />
        );
      })}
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
  const [isChoosingHour, setIsChoosingHour] = useState(false);

  const instants = findInstants(wallTime);
  const bookableInstants = instants.filter(
    instant => !findLeadTimeError(instant, now),
  );
  const pickupTime = bookableInstants[0];
  const leadTimeError =
    !pickupTime && instants[0] && findLeadTimeError(instants[0], now);
  const days = listBookableDays(now).map(day => ({
    value: convertToWallTime(day).day,
    label: formatDay(day),
  }));

  function confirmTime(): void {
    if (bookableInstants.length > 1) {
      setIsChoosingHour(true);
    } else if (pickupTime) {
      onConfirm(pickupTime);
    }
  }

  if (isChoosingHour) {
    return (
      <Sheet
        isVisible
        title={t('rider.time.title')}
        onClose={() => setIsChoosingHour(false)}>
        <RepeatedHourChoice instants={instants} onSelect={onConfirm} />
      </Sheet>
    );
  }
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
            disabled={!pickupTime}
            onPress={confirmTime}
          />
          {(value !== null || leadTimeError === 'pickup_too_soon') && (
            <Button
              variant="secondary"
              icon="flash-outline"
              label={t('rider.time.leaveNow')}
              onPress={() => onConfirm(null)}
            />
          )}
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
    </Sheet>
  );
}
