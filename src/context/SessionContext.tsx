import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {createApiClient, type ApiClient} from '../api/client';
import {useTokenRevocation} from '../hooks/useTokenRevocation';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useServices} from './ServicesContext';

// A token without this flag is revoked. It is left from an offline sign-out or a reinstall.
export const SESSION_FLAG_KEY = 'session';

interface Session {
  isSignedIn: boolean;
  api: ApiClient;
  getToken: () => string | null;
  storeToken: (token: string) => Promise<void>;
  /** Ends the session on this phone at once, and on the server when it is reachable. */
  signOut: () => Promise<void>;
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
  const revokeToken = useTokenRevocation();

  const applyToken = useCallback((token: string | null) => {
    tokenRef.current = token;
    setIsSignedIn(token !== null);
  }, []);

  useEffect(() => {
    Promise.all([
      storage.getItem(SESSION_FLAG_KEY),
      tokenStore.getToken(),
    ]).then(
      ([flag, token]) => {
        applyToken(flag ? token : null);
        revokeToken(flag ? null : token);
      },
      () => applyToken(null),
    );
  }, [storage, tokenStore, applyToken, revokeToken]);

  const actions = useMemo(() => {
    const getToken = () => tokenRef.current;

    async function storeToken(token: string): Promise<void> {
      await tokenStore.setToken(token);
      await storage.setItem(SESSION_FLAG_KEY, 'true');
      applyToken(token);
    }

    async function signOut(): Promise<void> {
      revokeToken(getToken());
      applyToken(null);
      await storage.removeItem(SESSION_FLAG_KEY);
    }

    async function discardToken(): Promise<void> {
      applyToken(null);
      await storage.removeItem(SESSION_FLAG_KEY);
      await tokenStore.clearToken();
    }

    const api = createApiClient({
      transport,
      getToken,
      onUnauthenticated: discardToken,
    });
    return {api, getToken, storeToken, signOut};
  }, [storage, tokenStore, transport, applyToken, revokeToken]);

  const session = useMemo(
    () => (isSignedIn === undefined ? null : {...actions, isSignedIn}),
    [actions, isSignedIn],
  );

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
