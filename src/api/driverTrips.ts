import {useQueryClient} from '@tanstack/react-query';
import {storeTrip} from './trips';
import {useWrite} from './useWrite';

export function useConfirmBooking(tripId: string) {
  const queryClient = useQueryClient();
  return useWrite(
    api => api.post('/trips/{trip_id}/confirm', {path: {trip_id: tripId}}),
    {onSuccess: trip => storeTrip(queryClient, trip)},
  );
}
