import {useTaxiPosition} from '../../../api/taxiPositions';
import {TaxiPin} from '../../../components/MapPins';
import {TaxiMap} from '../../../components/TaxiMap';
import {useFormatter} from '../../../hooks/useFormatter';
import type {RiderTrip} from '../../../lib/trips';
import type {MapCamera} from '../../../services/map';

interface ActiveTripMapProps {
  trip: RiderTrip;
  padding: MapCamera['padding'];
}

export function ActiveTripMap({trip, padding}: ActiveTripMapProps) {
  const {formatDuration} = useFormatter();
  const position = useTaxiPosition(trip);
  const label =
    position && trip.status !== 'arrived'
      ? formatDuration(position.etaMin)
      : undefined;
  return (
    <TaxiMap
      trip={trip}
      position={position}
      taxiPin={<TaxiPin label={label} />}
      padding={padding}
    />
  );
}
