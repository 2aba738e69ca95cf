import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTaxiPosition} from '../../../api/taxiPositions';
import {DestinationPin, PickupPin, TaxiPin} from '../../../components/MapPins';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {getStopPoint} from '../../../lib/stops';
import type {RiderTrip} from '../../../lib/trips';
import type {MapCamera, MapMarker} from '../../../services/map';
import {useMapCamera} from '../hooks/useMapCamera';

interface TaxiMapProps {
  trip: RiderTrip;
  padding: MapCamera['padding'];
}

/** The taxi and the stop that it is heading for. */
export function TaxiMap({trip, padding}: TaxiMapProps) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {formatDuration} = useFormatter();
  const position = useTaxiPosition(trip);
  const isOnboard = trip.status === 'onboard';
  const stop = isOnboard ? trip.drop : trip.pickup;

  const stopMarker = useMemo<MapMarker | undefined>(() => {
    const point = getStopPoint(stop);
    return (
      point &&
      (isOnboard
        ? {
            id: 'drop',
            position: point,
            content: <DestinationPin />,
          }
        : {
            id: 'pickup',
            position: point,
            content: <PickupPin label={t('common.pickup')} />,
          })
    );
  }, [stop, isOnboard, t]);
  const camera = useMapCamera(stopMarker?.position, position, padding);

  const markers = stopMarker ? [stopMarker] : [];
  if (position) {
    const label =
      trip.status === 'arrived' ? undefined : formatDuration(position.etaMin);
    markers.push({
      id: 'taxi',
      position,
      isMoving: true,
      content: <TaxiPin label={label} />,
    });
  }
  return (
    <MapView
      camera={camera}
      markers={markers}
      route={
        position && stopMarker ? [position, stopMarker.position] : undefined
      }
    />
  );
}
