import {useLocalStorage} from '@mantine/hooks';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, type ReactNode} from 'react';
import {createApiClient, type ApiClient} from '../../../src/api/client';
import type {Schemas} from '../../../src/api/types';
import {createRequiredContext} from '../../../src/lib/createRequiredContext';

type Operator = Schemas['OperatorSignInResult'];

interface Session {
  api: ApiClient;
  operator: Operator | null;
  setOperator: (operator: Operator | null) => void;
}

const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
export {useSession};

export function SessionProvider({children}: {children: ReactNode}) {
  const queryClient = useQueryClient();
  const [operator, setOperator] = useLocalStorage<Operator | null>({
    key: 'operator',
    defaultValue: null,
    getInitialValueInEffect: false,
  });

  useEffect(() => {
    if (operator === null) {
      queryClient.clear();
    }
  }, [operator, queryClient]);

  const session = useMemo(
    () => ({
      operator,
      setOperator,
      api: createApiClient({
        transport: {apiUrl: '/api', httpAdapter: 'xhr'},
        getToken: () => operator?.token ?? null,
        onUnauthenticated: () => setOperator(null),
      }),
    }),
    [operator, setOperator],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}
