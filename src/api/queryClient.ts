import {QueryClient, type QueryKey} from '@tanstack/react-query';
import {isTransient} from './ApiError';

const READ_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline read fails instead of pausing; every socket connection refetches it.
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < READ_RETRY_COUNT && isTransient(error),
      },
      mutations: {networkMode: 'always', retry: false},
    },
  });
}

/** Options of a query whose data is stored on the phone, for an offline launch. */
export const PERSISTED = {meta: {isPersisted: true}, gcTime: Infinity};

/** Call it after a cache write: the response of a read in flight may predate that write and undo it. */
export function restartPendingRead(
  queryClient: QueryClient,
  queryKey: QueryKey,
): void {
  if (queryClient.isFetching({queryKey})) {
    void queryClient
      .cancelQueries({queryKey}, {revert: false})
      .then(() => queryClient.invalidateQueries({queryKey}));
  }
}
