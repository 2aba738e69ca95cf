import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/types';
import {useFormatter} from '../hooks/useFormatter';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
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
  const isNarrowScreen = useIsNarrowScreen();
  const fare = formatAmount(trip.finalPriceCents);
  const fee = t('common.fee', {fee: formatAmount(trip.feeCents)});
  const description = [formatTime(trip.completedAt), ...details]
    .filter(Boolean)
    .join(' · ');
  const amounts = (
    <Column align="flex-end">
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {fare}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {fee}
      </Text>
    </Column>
  );
  return (
    <ListRow
      icon="checkmark"
      tone="success"
      title={formatRoute(
        trip.pickupArea || deletedPlace,
        trip.dropArea || deletedPlace,
      )}
      subtitle={
        isNarrowScreen ? `${description}\n${fare} · ${fee}` : description
      }
      trailing={isNarrowScreen ? undefined : amounts}
      onPress={onPress}
    />
  );
}
