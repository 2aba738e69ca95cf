import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useApi} from '../context/SessionContext';
import type {Schemas} from './types';

export type PushNotification = Schemas['PushNotification'];

/** Unacknowledged notifications. Each socket connection refetches them. */
export function usePendingNotifications(): UseQueryResult<PushNotification[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['notifications'],
    queryFn: async () => (await api.get('/me/notifications')).items,
    gcTime: 0,
  });
}

/** After a failure the notifications stay pending, so the next connection repeats the call. */
export function useAcknowledgeNotifications() {
  const api = useApi();
  return useMutation({
    mutationFn: (ids: string[]) =>
      api.post('/me/notifications/acknowledge', {body: {ids}}),
  });
}

export function useRegisterDeviceToken() {
  const api = useApi();
  const {push} = useServices();
  return useMutation({
    mutationFn: async () =>
      api.post('/me/device-tokens', {body: await push.getDeviceToken()}),
  });
}
