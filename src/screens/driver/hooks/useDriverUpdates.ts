import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {storeDriverOffer} from '../../../api/driverOffers';
import {
  closeDriverRequest,
  DRIVER_REQUESTS_KEY,
  storeDriverRequest,
} from '../../../api/driverRequests';
import {DRIVER_SETTINGS_KEY} from '../../../api/driverSettings';
import type {Schemas} from '../../../api/types';
import {useSocketEvent} from '../../../socket/SocketProvider';

const REFETCH_INTERVAL_MS = 60_000;

/** Keeps the driver's requests, offers and settings current on every screen. */
export function useDriverUpdates(): void {
  const queryClient = useQueryClient();
  const handleClosed = ({requestId}: Schemas['RequestClosed']) =>
    closeDriverRequest(queryClient, requestId);

  useSocketEvent('request:new', request =>
    storeDriverRequest(queryClient, request),
  );
  useSocketEvent('request:closed', handleClosed);
  useSocketEvent('request:expired', handleClosed);
  useSocketEvent('offer:update', offer => {
    if (offer.audience === 'driver') {
      storeDriverOffer(queryClient, offer);
    }
  });

  // A moving driver becomes eligible for requests that no event announces. `refetchInterval`
  // restarts at each cache write, so a steady stream of events would postpone it indefinitely.
  useEffect(() => {
    const timer = setInterval(() => {
      void queryClient.invalidateQueries({queryKey: DRIVER_REQUESTS_KEY});
      void queryClient.invalidateQueries({queryKey: DRIVER_SETTINGS_KEY});
    }, REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient]);
}
