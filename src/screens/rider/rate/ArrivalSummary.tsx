import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {getCircleStyle} from '../../../components/IconBadge';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {getServerTime} from '../../../lib/serverClock';
import type {RiderTrip} from '../../../lib/trips';
import {createStyleHook} from '../../../theme/ThemeContext';

const JUST_ARRIVED_MS = 60 * 60_000;

export function ArrivalSummary({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatPrice, formatDayAndTime} = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const finalPriceCents = trip.finalPriceCents ?? trip.priceCents;
  const savingCents = trip.priceCents - finalPriceCents;
  const isEarlierTrip =
    trip.completedAt !== null &&
    getServerTime() - Date.parse(trip.completedAt) > JUST_ARRIVED_MS;

  return (
    <Column gap="xs" align="center">
      {!isNarrowScreen && (
        <Animated.View entering={ZoomIn} style={styles.halo}>
          <View style={styles.badge}>
            <Icon name="checkmark" size={32} color="onFill" />
          </View>
        </Animated.View>
      )}
      <Text variant="hero" align="center" role="heading">
        {t(isEarlierTrip ? 'rider.rate.earlierTitle' : 'rider.rate.title')}
      </Text>
      {isEarlierTrip && (
        <Text color="secondary" align="center">
          {`${formatDayAndTime(trip.completedAt)} · ${trip.drop.label}`}
        </Text>
      )}
      <Text color="secondary" align="center">
        {`${t('rider.receipt.finalPrice')} `}
        <Text variant="label">{formatPrice(finalPriceCents)}</Text>
        {savingCents > 0 &&
          `, ${t('rider.rate.saving', {saving: formatPrice(savingCents)})}`}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  halo: getCircleStyle(88, colors.successTint),
  badge: getCircleStyle(48, colors.pickup),
}));
