import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePriceContext, type RiderRequest} from '../../../api/requests';
import {Card, Divider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useFormatter} from '../../../hooks/useFormatter';
import {spacing} from '../../../theme/tokens';

export function RequestSummary({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const {formatPickupTime, formatPriceRange} = useFormatter();
  const usualRange = usePriceContext(request.id).data?.usualRange;

  return (
    <Card variant="inset" style={styles.card}>
      <Row wrap>
        <Column style={styles.route}>
          <RouteTimeline
            pickup={request.pickupLabel}
            drop={request.dropLabel}
          />
        </Column>
        <Column gap="xs" align="flex-end" style={styles.details}>
          <Text variant="caption" color="secondary" align="right">
            {formatPickupTime(request.pickupTime)}
          </Text>
          <Text variant="caption" color="secondary">
            {t('common.passengers', {count: request.passengers})}
          </Text>
        </Column>
      </Row>
      {request.requiredFeatures.length > 0 && (
        <Row gap="xs" wrap>
          <FeatureTags features={request.requiredFeatures} />
        </Row>
      )}
      {usualRange && (
        <>
          <Divider />
          <Row>
            <Icon name="stats-chart" size={14} color="accent" />
            <Text variant="caption" color="secondary">
              {t('rider.offers.usualPrice', {
                range: formatPriceRange(
                  usualRange.lowCents,
                  usualRange.highCents,
                ),
                tripCount: usualRange.tripCount,
              })}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  route: {flexGrow: 1, flexBasis: 160},
  details: {flexShrink: 1, marginLeft: 'auto'},
});
