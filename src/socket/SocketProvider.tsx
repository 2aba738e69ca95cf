import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {storeTrip} from '../api/trips';
import type {ServerEvents} from '../api/types';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useOnForeground} from '../hooks/useOnForeground';
import {createRequiredContext} from '../lib/createRequiredContext';
import type {Trip} from '../lib/trips';
import type {AppSocket} from '../services/transport';

const REFUSED_RETRY_DELAY_MS = 3000;

const [SocketContext, useSocket] =
  createRequiredContext<AppSocket>('SocketContext');
const OnlineContext = createContext(true);
export {useSocket};

/** False when the phone has no network or the socket has dropped. */
export function useIsOnline(): boolean {
  return useContext(OnlineContext);
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    // Socket.IO's listener types do not resolve for a generic event name.
    const handlePayload = ((payload: ServerEvents[Name]) =>
      handleEvent(payload)) as never;
    socket.on(name, handlePayload);
    return () => {
      socket.off(name, handlePayload);
    };
  }, [socket, name]);
}

export function SocketProvider({children}: PropsWithChildren) {
  const {transport, network} = useServices();
  const {api, isSignedIn, getToken} = useSession();
  const queryClient = useQueryClient();
  const socket = useMemo(
    () => transport.createSocket(getToken),
    [transport, getToken],
  );
  const [hasNetwork, setHasNetwork] = useState(true);
  const [hasDropped, setHasDropped] = useState(false);
  const shouldConnect = isSignedIn && hasNetwork;

  useEffect(() => network.subscribe(setHasNetwork), [network]);

  useEffect(() => {
    if (!shouldConnect) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleConnect(): void {
      setHasDropped(false);
      // Events sent while disconnected are lost, so everything on screen is read again.
      void queryClient.invalidateQueries();
    }

    function handleDrop(): void {
      setHasDropped(true);
      // Socket.IO does not retry after a refusal by the server. If the cause is a revoked token,
      // this read gets a 401, which ends the session.
      if (!socket.active) {
        api.get('/me').catch(() => {});
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
      }
    }

    function handleDisconnect(reason: string): void {
      if (reason !== 'io client disconnect') {
        handleDrop();
      }
    }

    const handleTrip = (trip: Trip) => storeTrip(queryClient, trip);

    function handleCompanyChange(): void {
      // The change can affect the user's role, and with it every screen.
      void queryClient.invalidateQueries();
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', handleDrop);
    socket.on('disconnect', handleDisconnect);
    socket.on('trip:status', handleTrip);
    socket.on('company:changed', handleCompanyChange);
    socket.connect();
    return () => {
      clearTimeout(retryTimer);
      socket.off('connect', handleConnect);
      socket.off('connect_error', handleDrop);
      socket.off('disconnect', handleDisconnect);
      socket.off('trip:status', handleTrip);
      socket.off('company:changed', handleCompanyChange);
      socket.disconnect();
    };
  }, [shouldConnect, socket, api, queryClient]);

  // A socket can die silently while the app is suspended.
  useOnForeground(() => {
    if (shouldConnect) {
      socket.disconnect();
      socket.connect();
    }
  });

  return (
    <SocketContext value={socket}>
      <OnlineContext value={hasNetwork && !(isSignedIn && hasDropped)}>
        {children}
      </OnlineContext>
    </SocketContext>
  );
}
