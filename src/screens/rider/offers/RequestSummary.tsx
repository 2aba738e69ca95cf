import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {usePriceContext, type RiderRequest} from '../../../api/requests';
import {Card, Divider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useFormatter} from '../../../hooks/useFormatter';
import {spacing} from '../../../theme/tokens';

const MIN_WIDTH_FOR_TWO_COLUMNS = 360;

function RouteAndDetails({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const {formatPickupTime} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const route = (
    <RouteTimeline pickup={request.pickupLabel} drop={request.dropLabel} />
  );
  const details = [
    formatPickupTime(request.pickupTime),
    t('common.passengers', {count: request.passengers}),
  ];

  if (width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS) {
    return (
      <>
        {route}
        <Text variant="caption" color="secondary">
          {details.join(' · ')}
        </Text>
      </>
    );
  }
  return (
    <Row>
      <Column fill>{route}</Column>
      <Column gap="xs" style={styles.details}>
        {details.map(detail => (
          <Text key={detail} variant="caption" color="secondary" align="right">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

export function RequestSummary({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const {formatPriceRange} = useFormatter();
  const usualRange = usePriceContext(request.id).data?.usualRange;

  return (
    <Card variant="inset" style={styles.card}>
      <RouteAndDetails request={request} />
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
  details: {maxWidth: '40%'},
});
