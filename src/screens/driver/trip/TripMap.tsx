import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {DestinationPin, PickupPin, TaxiPin} from '../../../components/MapPins';
import {useDriverPosition} from '../../../context/PositionProvider';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useServerTime} from '../../../hooks/useServerTime';
import {getStopPoint} from '../../../lib/stops';
import type {DriverTrip} from '../../../lib/trips';
import type {MapCamera, MapMarker} from '../../../services/map';

const SINGLE_POINT_ZOOM = 14;

/** The promised pickup time, or the estimated drop-off once the rider is on board. */
function getDueTime(trip: DriverTrip): moment.Moment | undefined {
  if (trip.status === 'assigned') {
    return moment(trip.promisedPickupAt);
  }
  return trip.onboardAt
    ? moment(trip.onboardAt).add(trip.durationMin, 'minutes')
    : undefined;
}

function TaxiPinWithTimeLeft({trip}: {trip: DriverTrip}) {
  const {formatDuration} = useFormatter();
  const now = useServerTime(15_000);
  const minutes = Math.ceil(getDueTime(trip)?.diff(now, 'minutes', true) ?? 0);
  return <TaxiPin label={minutes > 0 ? formatDuration(minutes) : undefined} />;
}

interface TripMapProps {
  trip: DriverTrip;
  isBooked: boolean;
  padding: MapCamera['padding'];
}

/** The taxi and its next stop; both stops for a booking. */
export function TripMap({trip, isBooked, padding}: TripMapProps) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const position = useDriverPosition();
  const isOnboard = trip.status === 'onboard';
  const {top, bottom} = padding;

  const {markers, camera} = useMemo(() => {
    const candidates = [
      !isOnboard && {
        id: 'pickup',
        position: getStopPoint(trip.pickup),
        content: <PickupPin label={t('common.pickup')} />,
      },
      (isOnboard || isBooked) && {
        id: 'drop',
        position: getStopPoint(trip.drop),
        content: <DestinationPin label={t('common.destination')} />,
      },
      !isBooked && {
        id: 'taxi',
        position,
        content: <TaxiPinWithTimeLeft trip={trip} />,
        isMoving: true,
      },
    ];
    const visibleMarkers = candidates.flatMap<MapMarker>(marker =>
      marker && marker.position ? {...marker, position: marker.position} : [],
    );
    const points = visibleMarkers.map(marker => marker.position);
    return {
      markers: visibleMarkers,
      camera: {points, zoom: SINGLE_POINT_ZOOM, padding: {top, bottom}},
    };
  }, [trip, isOnboard, isBooked, position, top, bottom, t]);
  const [start, end] = camera.points;

  return (
    <MapView
      camera={camera}
      markers={markers}
      route={start && end && [start, end]}
    />
  );
}
