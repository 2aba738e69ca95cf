import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useAcknowledgeNotifications,
  usePendingNotifications,
  useRegisterDeviceToken,
  type PushNotification,
} from '../../api/notifications';
import {useServices} from '../../context/ServicesContext';
import {buildLocalNotification} from '../../lib/notifications';
import {useIsOnline, useSocketEvent} from '../../socket/SocketProvider';

/** Registers this phone, then displays and acknowledges each of the server's notifications once. */
export function useNotificationDelivery(): void {
  const {t} = useTranslation();
  const {notifications, crashReports} = useServices();
  const isOnline = useIsOnline();
  const {data: pending, dataUpdatedAt} = usePendingNotifications();
  const {mutate: acknowledge} = useAcknowledgeNotifications();
  const {mutate: registerDeviceToken} = useRegisterDeviceToken();
  const [displayedIds] = useState(() => new Set<string>());

  function deliverNotifications(items: PushNotification[]): void {
    for (const item of items.filter(({id}) => !displayedIds.has(id))) {
      displayedIds.add(item.id);
      notifications
        .display(buildLocalNotification(item, t))
        .catch(crashReports.recordError);
    }
    acknowledge(items.map(item => item.id));
  }

  useSocketEvent('notification:new', item => deliverNotifications([item]));

  const deliverPending = useEffectEvent(deliverNotifications);
  useEffect(() => {
    if (pending?.length) {
      deliverPending(pending);
    }
  }, [pending, dataUpdatedAt]);

  useEffect(() => {
    if (isOnline) {
      registerDeviceToken();
    }
  }, [isOnline, registerDeviceToken]);
}
