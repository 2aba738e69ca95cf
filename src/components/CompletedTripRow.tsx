import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/types';
import {useFormatter} from '../hooks/useFormatter';
import {formatRoute} from '../lib/stops';
import {Column} from './Layout';
import {ListRow} from './ListRow';
import {Text} from './Text';

interface CompletedTripRowProps {
  trip: Pick<
    Schemas['CompanyTrip'],
    'completedAt' | 'pickupArea' | 'dropArea' | 'finalPriceCents' | 'feeCents'
  >;
  /** Shown after the time. */
  details?: string[];
  onPress?: () => void;
}

/** A trip's areas, fare and fee. */
export function CompletedTripRow({
  trip,
  details = [],
  onPress,
}: CompletedTripRowProps) {
  const {t} = useTranslation();
  const {formatAmount, formatTime} = useFormatter();
  const deletedPlace = t('common.deletedPlace');
  return (
    <ListRow
      icon="checkmark"
      tone="success"
      title={formatRoute(
        trip.pickupArea || deletedPlace,
        trip.dropArea || deletedPlace,
      )}
      subtitle={[formatTime(trip.completedAt), ...details]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column align="flex-end">
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {formatAmount(trip.finalPriceCents)}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('common.fee', {fee: formatAmount(trip.feeCents)})}
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}
