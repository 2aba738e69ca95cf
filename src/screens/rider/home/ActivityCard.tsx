import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {ListRow} from '../../../components/ListRow';
import {useFormatter} from '../../../hooks/useFormatter';
import {createStyleHook} from '../../../theme/ThemeContext';
import {radii, spacing} from '../../../theme/tokens';
import {useRiderActivity} from '../hooks/useRiderActivity';

function ActivityRow(props: ComponentProps<typeof ListRow>) {
  return (
    <Animated.View entering={FadeInDown} style={useStyles().card}>
      <ListRow {...props} />
    </Animated.View>
  );
}

/** Leads to the open request, and to the active trip or else the next booking. */
export function ActivityCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPickupTime} = useFormatter();
  const {activeTrip, openRequest, nextBooking} = useRiderActivity();
  const trip = activeTrip ?? nextBooking;
  return (
    <>
      {openRequest && (
        <ActivityRow
          icon="pricetags-outline"
          title={t('rider.home.openRequest')}
          subtitle={openRequest.dropLabel}
          onPress={() =>
            navigation.navigate('Offers', {requestId: openRequest.id})
          }
        />
      )}
      {trip && (
        <ActivityRow
          icon={activeTrip ? 'car-sport' : 'calendar-outline'}
          title={
            activeTrip
              ? t('rider.home.activeTrip')
              : t('rider.home.nextBooking', {
                  time: formatPickupTime(trip.pickupTime),
                })
          }
          subtitle={trip.drop.label}
          onPress={() => navigation.navigate('ActiveTrip', {tripId: trip.id})}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
