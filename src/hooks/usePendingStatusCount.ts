import {useContext} from 'react';
import {StatusQueueContext} from '../context/StatusQueueContext';

/** The unsent status taps, for the sign-out warning. Only the driver's navigator has a queue. */
export function usePendingStatusCount(): {
  pendingCount: number;
  dropQueue: () => Promise<void>;
} {
  const queue = useContext(StatusQueueContext);
  return {
    pendingCount: queue?.taps.length ?? 0,
    dropQueue: async () => queue?.dropQueue(),
  };
}
