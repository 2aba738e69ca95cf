import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useMapCamera} from '../hooks/useMapCamera';
import {getStopPoint} from '../lib/stops';
import type {Trip} from '../lib/trips';
import type {Coordinates, MapCamera, MapMarker} from '../services/map';
import {DestinationPin, PickupPin} from './MapPins';

interface TaxiMapProps {
  trip: Trip;
  position: Coordinates | undefined;
  taxiPin: ReactElement;
  padding: MapCamera['padding'];
}

/** The taxi and the stop that it is heading for. */
export function TaxiMap({trip, position, taxiPin, padding}: TaxiMapProps) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const isOnboard = trip.status === 'onboard';
  const stop = isOnboard ? trip.drop : trip.pickup;
  const stopMarker = useMemo<MapMarker | undefined>(() => {
    const point = getStopPoint(stop);
    const marker = isOnboard
      ? {
          id: 'drop',
          content: <DestinationPin label={t('common.destination')} />,
        }
      : {id: 'pickup', content: <PickupPin label={t('common.pickup')} />};
    return point && {...marker, position: point};
  }, [stop, isOnboard, t]);
  const taxiMarker = position && {
    id: 'taxi',
    position,
    isMoving: true,
    content: taxiPin,
  };
  const camera = useMapCamera(stopMarker?.position, position, padding);

  return (
    <MapView
      camera={camera}
      markers={[stopMarker, taxiMarker].filter(marker => !!marker)}
      route={position && stopMarker && [position, stopMarker.position]}
    />
  );
}
