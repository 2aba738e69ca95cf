import {useWrite} from './useWrite';

export function useEmailTripSummary(tripId: string) {
  return useWrite(api =>
    api.post('/trips/{trip_id}/summary-email', {path: {trip_id: tripId}}),
  );
}
