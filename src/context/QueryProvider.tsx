import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {useIsRestoring, type Query} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {version as appVersion} from '../../package.json';
import {createQueryClient} from '../api/queryClient';
import {useServices} from './ServicesContext';
import {useSession} from './SessionContext';

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

function AfterRestore({children}: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** The cache of server data. It is restored at launch and emptied when the session ends. */
export function QueryProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const {isSignedIn} = useSession();
  const [queryClient] = useState(createQueryClient);
  const persistOptions = useMemo(
    () => ({
      persister: createAsyncStoragePersister({storage}),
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
