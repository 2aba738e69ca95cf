import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DriverRequest} from '../../../api/driverRequests';
import {useCountdownText} from '../../../components/Countdown';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useFormatter} from '../../../hooks/useFormatter';
import {spacing} from '../../../theme/tokens';
import {ReturnRideNote} from '../components/ReturnRideNote';
import {RideCard} from '../components/RideCard';

function TimeLeftTag({deadline}: {deadline: string}) {
  const {t} = useTranslation();
  const time = useCountdownText(deadline);
  return <Tag tone="warning" label={t('common.time.left', {time})} />;
}

function Fact({
  icon,
  text,
  label,
}: {
  icon: IconName;
  text: string;
  label?: string;
}) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="chip" color="secondary" aria-label={label}>
        {text}
      </Text>
    </Row>
  );
}

interface RequestCardProps {
  request: DriverRequest;
  /** The price of the driver's own sent offer. */
  offeredCents: number | undefined;
}

export const RequestCard = memo(function RequestCardContent({
  request,
  offeredCents,
}: RequestCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPickupTime, formatPrice} = useFormatter();
  const {returnRide, requiredFeatures, passengers} = request;

  const tags = (
    <>
      {request.previousPriceCents !== null && (
        <Tag icon="repeat" label={t('driver.request.repeat')} />
      )}
      {returnRide && (
        <Tag tone="success" label={t('driver.request.returnRide')} />
      )}
      {request.pickupTime === null && (
        <TimeLeftTag deadline={request.expiresAt} />
      )}
      {offeredCents !== undefined && (
        <Tag
          icon="checkmark"
          label={t('driver.request.offered', {
            price: formatPrice(offeredCents),
          })}
        />
      )}
    </>
  );

  return (
    <RideCard
      title={formatPickupTime(request.pickupTime)}
      tag={tags}
      pickup={request.pickup.label}
      drop={request.drop.label}
      onPress={() => navigation.navigate('MakeOffer', {requestId: request.id})}>
      <Row gap="md" wrap style={styles.facts}>
        <Fact
          icon="navigate-outline"
          text={t('driver.request.toPickup', {km: request.distanceToPickupKm})}
        />
        <Fact
          icon="people-outline"
          text={String(passengers)}
          label={t('common.passengers', {count: passengers})}
        />
        <Fact
          icon="git-commit-outline"
          text={t('common.aboutKm', {km: request.distanceKm})}
        />
      </Row>
      {requiredFeatures.length > 0 && (
        <Row wrap>
          <FeatureTags features={requiredFeatures} />
        </Row>
      )}
      {returnRide && <ReturnRideNote {...returnRide} />}
    </RideCard>
  );
});

const styles = StyleSheet.create({facts: {rowGap: spacing.xs}});
