import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTrip} from '../../../api/trips';
import {Header} from '../../../components/Header';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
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
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={t('rider.trip.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
