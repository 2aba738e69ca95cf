import {createRequiredContext} from '../lib/createRequiredContext';
import type {StatusTap} from '../lib/statusTaps';

export interface StatusQueue {
  taps: StatusTap[];
  /** True while the taps wait for the connection or for a retry. */
  isDelayed: boolean;
  /** The latest tap that the server refused. */
  rejection: {tripId: string; error: unknown} | undefined;
  enqueueTap: (tripId: string, body: StatusTap['body']) => void;
  dropQueue: () => Promise<void>;
}

export const [StatusQueueContext, useStatusQueue] =
  createRequiredContext<StatusQueue>('StatusQueueContext');
