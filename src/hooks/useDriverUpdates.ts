import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {getErrorCode} from '../api/ApiError';
import {storeDriverOffer} from '../api/driverOffers';
import {
  closeDriverRequest,
  DRIVER_REQUESTS_KEY,
  storeDriverRequest,
} from '../api/driverRequests';
import {DRIVER_SETTINGS_KEY, useDriverSettings} from '../api/driverSettings';
import {ME_KEY} from '../api/me';
import type {Schemas} from '../api/types';
import {useSocketEvent} from '../socket/SocketProvider';

const REFETCH_INTERVAL_MS = 60_000;

/** Keeps the driver's requests, offers and settings current on every screen. */
export function useDriverUpdates(): void {
  const queryClient = useQueryClient();
  const {error: settingsError} = useDriverSettings();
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
  // restarts at each cache write, so a steady stream of events would postpone it for ever.
  useEffect(() => {
    const timer = setInterval(() => {
      void queryClient.invalidateQueries({queryKey: DRIVER_REQUESTS_KEY});
      void queryClient.invalidateQueries({queryKey: DRIVER_SETTINGS_KEY});
    }, REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient]);

  // The company has removed the driver; the new role selects another navigator.
  useEffect(() => {
    if (['wrong_role', 'not_found'].includes(getErrorCode(settingsError))) {
      void queryClient.invalidateQueries({queryKey: ME_KEY});
    }
  }, [settingsError, queryClient]);
}
