import {useQueryClient} from '@tanstack/react-query';
import {storeOffer} from '../../../api/offers';
import {storeAcceptedRequest, storeClosedRequest} from '../../../api/requests';
import {storeTaxiPosition} from '../../../api/taxiPositions';
import {useSocketEvent} from '../../../socket/SocketProvider';

/** Writes the rider's socket events into the query cache. */
export function useRiderEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('offer:new', offer => storeOffer(queryClient, offer));
  useSocketEvent('offer:update', offer => {
    if (offer.audience === 'rider') {
      storeOffer(queryClient, offer);
    }
  });
  useSocketEvent('request:expired', event =>
    storeClosedRequest(queryClient, event),
  );
  useSocketEvent('request:closed', event =>
    storeClosedRequest(queryClient, event),
  );
  useSocketEvent('trip:status', trip =>
    storeAcceptedRequest(queryClient, trip),
  );
  useSocketEvent('driver:position', position =>
    storeTaxiPosition(queryClient, position),
  );
}
