import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext';
import {useMapCamera} from '../hooks/useMapCamera';
import {getStopPoint} from '../lib/stops';
import type {Trip} from '../lib/trips';
import type {Coordinates, MapCamera, MapMarker} from '../services/map';
import {DestinationPin, PickupPin} from './MapPins';

interface RouteMapProps {
  pickup: Coordinates | null | undefined;
  drop: Coordinates | null | undefined;
  pickupLabel?: string;
  padding: MapCamera['padding'];
  isInteractive?: boolean;
}

/** The stops that are known, and the line between them. */
export function RouteMap({
  pickup,
  drop,
  pickupLabel,
  padding,
  isInteractive,
}: RouteMapProps) {
  const {MapView} = useServices();
  const camera = useMapCamera(pickup, drop, padding);
  const markers: MapMarker[] = [];
  if (pickup) {
    markers.push({
      id: 'pickup',
      position: pickup,
      content: <PickupPin label={pickupLabel} />,
    });
  }
  if (drop) {
    markers.push({id: 'drop', position: drop, content: <DestinationPin />});
  }
  return (
    <MapView
      camera={camera}
      markers={markers}
      route={pickup && drop ? [pickup, drop] : undefined}
      isInteractive={isInteractive}
    />
  );
}

export function TripRouteMap({
  trip,
  ...props
}: {trip: Trip} & Omit<RouteMapProps, 'pickup' | 'drop'>) {
  const pickup = useMemo(() => getStopPoint(trip.pickup), [trip.pickup]);
  const drop = useMemo(() => getStopPoint(trip.drop), [trip.drop]);
  return <RouteMap pickup={pickup} drop={drop} {...props} />;
}
