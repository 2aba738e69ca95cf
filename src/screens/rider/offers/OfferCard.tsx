import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import type {RiderOffer} from '../../../api/offers';
import {Card, Divider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {spacing} from '../../../theme/tokens';
import {DriverIdentity} from '../components/DriverIdentity';
import {useArrivalText} from './useArrivalText';

interface OfferCardProps {
  offer: RiderOffer;
  pickupTime: string | null;
  isCheapest: boolean;
  isFastest: boolean;
  onPress: (offer: RiderOffer) => void;
}

export const OfferCard = memo(function OfferCardContent({
  offer,
  pickupTime,
  isCheapest,
  isFastest,
  onPress,
}: OfferCardProps) {
  const {t} = useTranslation();
  const {formatPrice} = useFormatter();
  const arrival = useArrivalText(offer.etaMin, pickupTime);
  const isNarrowScreen = useIsNarrowScreen();
  const {driver} = offer;

  return (
    <Animated.View entering={FadeInDown}>
      <Card onPress={() => onPress(offer)} style={styles.card}>
        <DriverIdentity
          driver={driver}
          subtitle={driver.companyName}
          trailing={
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {formatPrice(offer.priceCents)}
            </Text>
          }
        />
        <Divider />
        <Row wrap>
          <Row gap="xs" style={styles.details}>
            {!isNarrowScreen && (
              <Icon name="time-outline" size={16} color="accent" />
            )}
            <Text color="secondary">
              <Text variant="label">{arrival.short}</Text>
              <Text
                variant="caption"
                color="secondary">{`${isNarrowScreen ? '\n' : ' · '}${offer.vehicle.model}`}</Text>
            </Text>
          </Row>
          {isCheapest && (
            <Tag tone="success" label={t('rider.offers.lowestPrice')} />
          )}
          {isFastest && <Tag label={t('rider.offers.fastest')} />}
        </Row>
        {(offer.isReturnRide || driver.onTimePercent !== null) && (
          <Row wrap>
            {driver.onTimePercent !== null && (
              <Row gap="xs" style={styles.details}>
                {!isNarrowScreen && (
                  <Icon name="checkmark-done" size={16} color="success" />
                )}
                <Text variant="caption" color="secondary">
                  {t('rider.offers.punctuality', {
                    onTime: driver.onTimePercent,
                    cancelled: driver.cancelledPercent,
                  })}
                </Text>
              </Row>
            )}
            {offer.isReturnRide && (
              <Tag
                tone="success"
                icon="leaf-outline"
                label={t('rider.offers.returnRide')}
              />
            )}
          </Row>
        )}
      </Card>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  details: {flexGrow: 1, flexShrink: 1},
});
