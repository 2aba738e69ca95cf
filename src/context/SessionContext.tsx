import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {createApiClient, type ApiClient} from '../api/client';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useServices} from './ServicesContext';

// The keychain survives a reinstall and this flag does not, so a token without it is ignored.
export const SESSION_FLAG_KEY = 'session';

interface Session {
  isSignedIn: boolean;
  api: ApiClient;
  getToken: () => string | null;
  storeToken: (token: string) => Promise<void>;
  endSession: () => Promise<void>;
}

const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
export {useSession};

export function useApi(): ApiClient {
  return useSession().api;
}

export function SessionProvider({children}: PropsWithChildren) {
  const {storage, tokenStore, transport} = useServices();
  const tokenRef = useRef<string | null>(null);
  const [isSignedIn, setIsSignedIn] = useState<boolean>();

  const applyToken = useCallback((token: string | null) => {
    tokenRef.current = token;
    setIsSignedIn(token !== null);
  }, []);

  useEffect(() => {
    storage
      .getItem(SESSION_FLAG_KEY)
      .then(flag => (flag ? tokenStore.getToken() : null))
      .then(applyToken, () => applyToken(null));
  }, [storage, tokenStore, applyToken]);

  const actions = useMemo(() => {
    const getToken = () => tokenRef.current;

    async function storeToken(token: string): Promise<void> {
      await tokenStore.setToken(token);
      await storage.setItem(SESSION_FLAG_KEY, 'true');
      applyToken(token);
    }

    async function endSession(): Promise<void> {
      applyToken(null);
      await storage.removeItem(SESSION_FLAG_KEY);
      await tokenStore.clearToken();
    }

    const api = createApiClient({
      transport,
      getToken,
      onUnauthenticated: endSession,
    });
    return {api, getToken, storeToken, endSession};
  }, [storage, tokenStore, transport, applyToken]);

  const session = useMemo(
    () => (isSignedIn === undefined ? null : {...actions, isSignedIn}),
    [actions, isSignedIn],
  );

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
