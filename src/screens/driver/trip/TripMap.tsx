import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {TaxiPin} from '../../../components/MapPins';
import {TripRouteMap} from '../../../components/RouteMap';
import {TaxiMap} from '../../../components/TaxiMap';
import {useDriverPosition} from '../../../context/PositionProvider';
import {useFormatter} from '../../../hooks/useFormatter';
import {useServerTime} from '../../../hooks/useServerTime';
import type {DriverTrip} from '../../../lib/trips';
import type {MapCamera} from '../../../services/map';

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
  const position = useDriverPosition();
  return isBooked ? (
    <TripRouteMap
      trip={trip}
      pickupLabel={t('common.pickup')}
      padding={padding}
    />
  ) : (
    <TaxiMap
      trip={trip}
      position={position}
      taxiPin={<TaxiPinWithTimeLeft trip={trip} />}
      padding={padding}
    />
  );
}
