import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {DriverRequest} from '../../../api/driverRequests';
import {Card} from '../../../components/Card';
import {Countdown} from '../../../components/Countdown';
import {getCircleStyle} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {getStopPoint} from '../../../lib/stops';
import type {Coordinates} from '../../../services/map';
import {createStyleHook} from '../../../theme/ThemeContext';
import {spacing} from '../../../theme/tokens';
import {ReturnRideNote} from '../components/ReturnRideNote';

// On a shorter screen the map would push the price out of view.
const MIN_HEIGHT_FOR_MAP = 640;
const AREA_SIZE = 100;
// At this zoom the circle covers about the kilometre to which the server rounds the pickup.
const AREA_ZOOM = 11.7;

function AreaMap({lat, lng}: Coordinates) {
  const styles = useStyles();
  const {MapView} = useServices();
  const camera = useMemo(
    () => ({
      points: [{lat, lng}],
      zoom: AREA_ZOOM,
      padding: {top: 0, bottom: 0},
    }),
    [lat, lng],
  );
  const area = (
    <View style={styles.areaOutline}>
      <View style={styles.areaFill} />
    </View>
  );
  return (
    <View style={styles.map}>
      <MapView
        camera={camera}
        markers={[{id: 'area', position: {lat, lng}, content: area}]}
        isInteractive={false}
      />
    </View>
  );
}

export function RequestSummary({request}: {request: DriverRequest}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatPickupTime} = useFormatter();
  const hasRoomForMap = useWindowDimensions().height >= MIN_HEIGHT_FOR_MAP;
  const isNarrowScreen = useIsNarrowScreen();
  const pickupPoint = getStopPoint(request.pickup);

  return (
    <Card style={styles.card}>
      {hasRoomForMap && pickupPoint && <AreaMap {...pickupPoint} />}
      <Column gap="md" style={styles.details}>
        <RouteTimeline
          pickup={
            <Text variant="label">
              {request.pickup.label}
              <Text variant="caption" color="secondary">
                {isNarrowScreen ? '\n' : ' · '}
                {t('driver.offer.fromYou', {km: request.distanceToPickupKm})}
              </Text>
            </Text>
          }
          drop={request.drop.label}
        />
        <Row wrap>
          {isNarrowScreen && <Countdown deadline={request.expiresAt} />}
          <Tag label={formatPickupTime(request.pickupTime)} />
          <Tag label={t('common.passengers', {count: request.passengers})} />
          <Tag label={t('common.aboutKm', {km: request.distanceKm})} />
          <FeatureTags features={request.requiredFeatures} />
        </Row>
        {request.returnRide && <ReturnRideNote {...request.returnRide} />}
        {request.notes !== '' && (
          <Text color="secondary">
            {t('driver.request.notes', {notes: request.notes})}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  map: {height: 120, backgroundColor: colors.inset},
  details: {padding: spacing.lg, paddingVertical: 14},
  areaOutline: {
    ...getCircleStyle(AREA_SIZE, 'transparent'),
    borderWidth: 2,
    borderColor: colors.pickup,
  },
  areaFill: {...getCircleStyle(AREA_SIZE, colors.pickup), opacity: 0.2},
}));
