import {useEffect, useState} from 'react';
import {getErrorCode} from '../api/ApiError';
import {createApiClient} from '../api/client';
import {useServices} from '../context/ServicesContext';

const RETRY_DELAY_MS = 10_000;

/**
 * Returns a function that revokes a token's session on the server, with retries until it is reachable.
 * The token stays in the keychain until then, so that the next launch can continue.
 */
export function useTokenRevocation(): (token: string | null) => void {
  const {tokenStore, transport, crashReports} = useServices();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    if (!token) {
      return;
    }
    const api = createApiClient({transport, getToken: () => token});
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function revokeToken(): Promise<void> {
      const isRevoked = await api.post('/auth/logout').then(
        () => true,
        error => getErrorCode(error) === 'unauthenticated',
      );
      if (isCancelled) {
        return;
      }
      if (!isRevoked) {
        retryTimer = setTimeout(startAttempt, RETRY_DELAY_MS);
        return;
      }
      // A new sign-in may have replaced the token.
      if ((await tokenStore.getToken()) === token) {
        await tokenStore.clearToken();
      }
      setToken(null);
    }

    function startAttempt(): void {
      revokeToken().catch(crashReports.recordError);
    }

    startAttempt();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [token, tokenStore, transport, crashReports]);

  return setToken;
}
