import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useOffers} from '../../../api/offers';
import type {RiderRequest} from '../../../api/requests';
import {ListRow} from '../../../components/ListRow';
import {useFormatter} from '../../../hooks/useFormatter';
import {shortenLabel} from '../../../lib/stops';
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

function OpenRequestRow({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offers = useOffers(request.id).data ?? [];
  const count = offers.filter(offer => offer.status === 'sent').length;
  const destination = shortenLabel(request.dropLabel);
  return (
    <ActivityRow
      icon="pricetags-outline"
      title={t('rider.home.openRequest')}
      subtitle={
        count > 0
          ? `${t('rider.offers.count', {count})} · ${destination}`
          : destination
      }
      onPress={() => navigation.navigate('Offers', {requestId: request.id})}
    />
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
      {openRequest && <OpenRequestRow request={openRequest} />}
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
          subtitle={shortenLabel(trip.drop.label)}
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
