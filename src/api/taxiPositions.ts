import {skipToken, useQuery, type QueryClient} from '@tanstack/react-query';
import type {RiderTrip} from '../lib/trips';
import type {Schemas} from './types';

export type TaxiPosition = Schemas['TaxiPosition'];

// Positions are cached apart from their trip, so that one renders only the views that show it.
function getPositionKey(tripId: string) {
  return ['taxiPositions', tripId];
}

function selectLater(
  first: TaxiPosition | undefined,
  second: TaxiPosition,
): TaxiPosition {
  return first && Date.parse(first.recordedAt) > Date.parse(second.recordedAt)
    ? first
    : second;
}

export function storeTaxiPosition(
  queryClient: QueryClient,
  position: TaxiPosition,
): void {
  queryClient.setQueryData<TaxiPosition>(
    getPositionKey(position.tripId),
    cached => selectLater(cached, position),
  );
}

export function useTaxiPosition(trip: RiderTrip): TaxiPosition | undefined {
  const {data} = useQuery<TaxiPosition>({
    queryKey: getPositionKey(trip.id),
    queryFn: skipToken,
  });
  return trip.position ? selectLater(data, trip.position) : data;
}
