import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import type {NotificationPermission} from '../services/notifications';
import {useOnForeground} from './useOnForeground';

const PERMISSION_KEY = ['notificationPermission'];

export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
} {
  const {notifications} = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.checkPermission(),
  });
  useOnForeground(() => query.refetch());

  async function requestPermission(): Promise<void> {
    const answer = await notifications.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
  }

  return {permission: query.data, requestPermission};
}
