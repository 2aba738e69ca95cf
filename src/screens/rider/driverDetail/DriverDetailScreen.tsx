import {useTranslation} from 'react-i18next';
import {useOffers, type RiderOffer} from '../../../api/offers';
import {useDriverProfile, type DriverProfile} from '../../../api/ratings';
import {useRequest} from '../../../api/requests';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {Header} from '../../../components/Header';
import {IconBadge} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {RatingBreakdown} from '../../../components/RatingBreakdown';
import {ReviewList} from '../../../components/ReviewList';
import {Screen} from '../../../components/Screen';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {useHasPassed} from '../../../hooks/useServerTime';
import type {ScreenProps} from '../../../navigation/types';
import {AcceptOfferBar} from './AcceptOfferBar';

function DriverHeading({profile}: {profile: DriverProfile}) {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row gap="lg">
      {!isNarrowScreen && <Avatar name={profile.firstName} size={72} />}
      <Column fill align="flex-start" gap="xs">
        <Column>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {profile.firstName}
          </Text>
          <Text color="secondary">{profile.companyName}</Text>
        </Column>
        <Tag
          tone="success"
          icon="shield-checkmark"
          label={t('rider.driver.approvedCompany')}
        />
      </Column>
    </Row>
  );
}

function VehicleCard({vehicle}: Pick<RiderOffer, 'vehicle'>) {
  const {t} = useTranslation();
  return (
    <Card variant="inset">
      <Row gap="md">
        <IconBadge name="car-sport" />
        <Column fill>
          <Text variant="label">{vehicle.model}</Text>
          <Text variant="caption" color="secondary">
            {t('common.seats', {count: vehicle.seats})}
          </Text>
        </Column>
      </Row>
      {vehicle.features.length > 0 && (
        <Row gap="xs" wrap>
          <FeatureTags features={vehicle.features} />
        </Row>
      )}
    </Card>
  );
}

export function DriverDetailScreen({
  route,
  navigation,
}: ScreenProps<'DriverDetail'>) {
  const {t} = useTranslation();
  const {requestId, offerId, driverId} = route.params;
  const request = useRequest(requestId).data;
  const offer = useOffers(requestId).data?.find(({id}) => id === offerId);
  const profileQuery = useDriverProfile(driverId);
  const hasExpired = useHasPassed(request?.expiresAt);
  // An accepted offer keeps its bar until the trip's screen opens.
  const isAvailable =
    !hasExpired && (offer?.status === 'sent' || offer?.status === 'accepted');

  return (
    <Screen
      header={<Header title={t('rider.driver.title')} />}
      footer={
        request && isAvailable ? (
          <AcceptOfferBar offer={offer} request={request} />
        ) : (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            message={t('rider.driver.offerGone')}
            action={{
              label: t('rider.driver.backToOffers'),
              onPress: navigation.goBack,
            }}
          />
        )
      }>
      <QueryView query={profileQuery}>
        {profile => (
          <>
            <DriverHeading profile={profile} />
            <RatingBreakdown profile={profile} />
            {offer && <VehicleCard vehicle={offer.vehicle} />}
            <ReviewList reviews={profile.reviews} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
