import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../../hooks/useFormatter';

/** "At pickup 04:30" for a scheduled request, where `etaMin` only concerns the driver. */
export function useArrivalText(
  etaMin: number,
  pickupTime: string | null,
): {short: string; long: string} {
  const {t} = useTranslation();
  const {formatDuration, formatTime} = useFormatter();
  if (pickupTime) {
    const text = t('rider.offers.atPickup', {time: formatTime(pickupTime)});
    return {short: text, long: text};
  }
  const duration = formatDuration(etaMin);
  return {short: duration, long: t('rider.offers.arrivesIn', {duration})};
}
