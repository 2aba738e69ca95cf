import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {DriverOffer} from '../../../api/driverOffers';
import {Tag} from '../../../components/Tag';
import {useFormatter} from '../../../hooks/useFormatter';
import {RideCard} from '../components/RideCard';

const OUTCOME_TONES = {
  sent: 'accent',
  accepted: 'success',
  withdrawn: 'neutral',
  notChosen: 'warning',
  expired: 'neutral',
  cancelled: 'neutral',
} as const;

/** A rejected offer takes its outcome from what happened to the request. */
function getOutcome({
  status,
  requestStatus,
}: DriverOffer): keyof typeof OUTCOME_TONES {
  if (status !== 'rejected') {
    return status;
  }
  return requestStatus === 'expired' || requestStatus === 'cancelled'
    ? requestStatus
    : 'notChosen';
}

export function OfferCard({offer}: {offer: DriverOffer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useFormatter();
  const {tripId, requestId} = offer;
  const outcome = getOutcome(offer);
  const canOpen = tripId !== null || offer.requestStatus === 'open';
  const openOffer = () =>
    tripId
      ? navigation.navigate('DriverTrip', {tripId})
      : navigation.navigate('MakeOffer', {requestId});

  return (
    <RideCard
      title={formatDayAndTime(offer.pickupTime ?? offer.createdAt)}
      tag={
        <Tag
          tone={OUTCOME_TONES[outcome]}
          label={t(`driver.trips.outcome.${outcome}`)}
        />
      }
      priceCents={offer.priceCents}
      pickup={offer.pickupArea}
      drop={offer.dropArea}
      onPress={canOpen ? openOffer : undefined}
    />
  );
}
