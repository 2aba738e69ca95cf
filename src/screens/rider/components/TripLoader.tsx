import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTrip} from '../../../api/trips';
import {QueryScreen} from '../../../components/QueryScreen';
import type {RiderTrip} from '../../../lib/trips';

interface TripLoaderProps {
  tripId: string;
  /** Renders the whole screen. */
  children: (trip: RiderTrip) => ReactElement | null;
}

/** Shows a loading or error screen until the trip is known. */
export function TripLoader({tripId, children}: TripLoaderProps) {
  const {t} = useTranslation();
  const query = useTrip<RiderTrip>(tripId);
  return (
    <QueryScreen title={t('rider.trip.title')} query={query}>
      {children}
    </QueryScreen>
  );
}
