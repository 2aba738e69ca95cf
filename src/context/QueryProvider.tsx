import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  useIsRestoring,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {version as appVersion} from '../../package.json';
import {getErrorCode} from '../api/ApiError';
import {ME_KEY} from '../api/me';
import {createQueryClient} from '../api/queryClient';
import {useServices} from './ServicesContext';
import {useSession} from './SessionContext';

export const QUERY_CACHE_KEY = 'queryCache';

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** A `wrong_role` refusal is how a driver's app learns that the company has removed them. */
function createRoleAwareQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  function refetchUserOnWrongRole(error: unknown): void {
    if (getErrorCode(error) === 'wrong_role') {
      void queryClient.invalidateQueries({queryKey: ME_KEY});
    }
  }
  queryClient.getQueryCache().config.onError = refetchUserOnWrongRole;
  queryClient.getMutationCache().config.onError = refetchUserOnWrongRole;
  return queryClient;
}

function AfterRestore({children}: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** The cache of server data. It is restored at launch and emptied when the session ends. */
export function QueryProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const {isSignedIn} = useSession();
  const [queryClient] = useState(createRoleAwareQueryClient);
  const persistOptions = useMemo(
    () => ({
      persister: createAsyncStoragePersister({storage, key: QUERY_CACHE_KEY}),
      maxAge: Infinity,
      buster: appVersion,
      dehydrateOptions: {shouldDehydrateQuery},
      hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    }),
    [storage],
  );

  useEffect(() => {
    if (!isSignedIn) {
      queryClient.clear();
    }
  }, [isSignedIn, queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => (isSignedIn ? undefined : queryClient.clear())}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
