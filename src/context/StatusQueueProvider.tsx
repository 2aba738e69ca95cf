import {useQueryClient} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isTransient} from '../api/ApiError';
import {EARNINGS_KEY} from '../api/earnings';
import {useMe} from '../api/me';
import {storeTrip} from '../api/trips';
import type {StatusTap} from '../lib/statusTaps';
import {useIsOnline} from '../socket/SocketProvider';
import {useServices} from './ServicesContext';
import {useApi} from './SessionContext';
import {StatusQueueContext, type StatusQueue} from './StatusQueueContext';
import {useToast} from './ToastContext';

const RETRY_DELAY_MS = 5000;

/** After a 401 the tap waits in storage until the same user signs in again. */
function canRetry(error: unknown): boolean {
  return (
    isTransient(error) ||
    ['unauthenticated', 'rate_limited'].includes(getErrorCode(error))
  );
}

/** Stores the driver's status taps on the phone and sends them one at a time, in order. */
export function StatusQueueProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {storage, haptics} = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const storageKey = `statusQueue:${useMe().id}`;
  const [taps, setTaps] = useState<StatusTap[]>([]);
  const [isRestored, setIsRestored] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const [rejection, setRejection] = useState<StatusQueue['rejection']>();
  const nextTap = isRestored ? taps[0] : undefined;

  useEffect(() => {
    void storage.getItem(storageKey).then(json => {
      const storedTaps: StatusTap[] = JSON.parse(json ?? '[]');
      setTaps(current => [...storedTaps, ...current]);
      setIsRestored(true);
    });
  }, [storage, storageKey]);

  useEffect(() => {
    if (isRestored) {
      void storage.setItem(storageKey, JSON.stringify(taps));
    }
  }, [storage, storageKey, taps, isRestored]);

  function removeTaps(isSettled: (tap: StatusTap) => boolean): void {
    setTaps(current => current.filter(tap => !isSettled(tap)));
    setFailureCount(0);
  }

  const sendTap = useEffectEvent(async (tap: StatusTap) => {
    const {tripId, body, idempotencyKey} = tap;
    try {
      const trip = await api
        .withIdempotencyKey(idempotencyKey)
        .post('/trips/{trip_id}/status', {path: {trip_id: tripId}, body});
      storeTrip(queryClient, trip);
      removeTaps(item => item === tap);
      if (trip.status === 'completed') {
        void queryClient.invalidateQueries({queryKey: EARNINGS_KEY});
      }
    } catch (error) {
      if (canRetry(error)) {
        setFailureCount(count => count + 1);
        return;
      }
      // Each later tap on this trip expects the status that was just refused.
      removeTaps(item => item.tripId === tripId);
      setRejection({tripId, error});
      haptics.trigger('error');
      showToast(t('driver.queue.rejectedToast'), 'error');
      void queryClient.invalidateQueries({queryKey: ['trips']});
    }
  });

  useEffect(() => {
    if (!nextTap || !isOnline) {
      return;
    }
    // Android suspends timers in the background, so the first attempt does not use one.
    if (failureCount === 0) {
      void sendTap(nextTap);
      return;
    }
    const timer = setTimeout(() => sendTap(nextTap), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [nextTap, isOnline, failureCount]);

  const isDelayed = nextTap !== undefined && (!isOnline || failureCount > 0);
  const queue = useMemo<StatusQueue>(
    () => ({
      taps,
      isDelayed,
      rejection,
      enqueueTap: (tripId, body) => {
        const tap = {idempotencyKey: nanoid(), tripId, body};
        setTaps(current => [...current, tap]);
        setRejection(undefined);
      },
      dropQueue: () => {
        setTaps([]);
        return storage.removeItem(storageKey);
      },
    }),
    [taps, isDelayed, rejection, storage, storageKey],
  );

  return <StatusQueueContext value={queue}>{children}</StatusQueueContext>;
}
