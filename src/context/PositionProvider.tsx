import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverSchedule} from '../hooks/useDriverSchedule';
import {
  LOCATION_ACCESS_KEY,
  useLocationAccess,
} from '../hooks/useLocationAccess';
import type {Coordinates} from '../services/map';
import {useSocket} from '../socket/SocketProvider';
import {useServices} from './ServicesContext';

const REPORT_INTERVAL_MS = 15_000;

const PositionContext = createContext<Coordinates | undefined>(undefined);

/** The latest tracked position. Undefined while the driver is not tracked. */
export function useDriverPosition(): Coordinates | undefined {
  return useContext(PositionContext);
}

/** Reports the driver's position while `isAvailable` or on an active trip, and never otherwise. */
export function PositionProvider({
  isAvailable,
  children,
}: PropsWithChildren<{isAvailable: boolean}>) {
  const {t} = useTranslation();
  const {location, crashReports} = useServices();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const {activeTrip} = useDriverSchedule();
  const {access} = useLocationAccess('driver');
  const [position, setPosition] = useState<Coordinates>();
  const shouldTrack =
    (isAvailable || activeTrip !== undefined) && access === 'granted';

  const reportPosition = useEffectEvent((point = position) => {
    // Socket.IO would buffer these and deliver old positions as new ones.
    if (point && socket.connected) {
      socket.emit('driver:position', {lat: point.lat, lng: point.lng});
    }
  });

  useEffect(() => {
    const handleConnect = () => reportPosition();
    socket.on('connect', handleConnect);
    return () => {
      socket.off('connect', handleConnect);
    };
  }, [socket]);

  useEffect(() => {
    if (!shouldTrack) {
      return;
    }
    location
      .startTracking({
        intervalMs: REPORT_INTERVAL_MS,
        notification: {
          title: t('driver.tracking.title'),
          body: t('driver.tracking.body'),
        },
        suspensionAlert: {
          title: t('notifications.trackingSuspended.title'),
          body: t('notifications.trackingSuspended.body'),
        },
        onPosition: point => {
          setPosition(point);
          reportPosition(point);
        },
        onAccessLost: lostAccess =>
          queryClient.setQueryData(LOCATION_ACCESS_KEY, lostAccess),
      })
      .catch(crashReports.recordError);
    return () => {
      setPosition(undefined);
      location.stopTracking().catch(crashReports.recordError);
    };
  }, [shouldTrack, location, crashReports, queryClient, t]);

  return <PositionContext value={position}>{children}</PositionContext>;
}
