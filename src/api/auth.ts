import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useSession} from '../context/SessionContext';
import {getServerTime} from '../lib/serverClock';
import {ApiError, isTransient} from './ApiError';
import type {ApiClient} from './client';
import {ME_KEY} from './me';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

const RESEND_DELAY_SECONDS = 30;

/** Resolves with the seconds until the next code may be requested. */
async function requestCode(
  api: ApiClient,
  body: Schemas['RequestCodeBody'],
): Promise<number> {
  try {
    await api.post('/auth/code', {body});
    return RESEND_DELAY_SECONDS;
  } catch (error) {
    // A short Retry-After means that a code was sent moments ago and is still valid.
    const delaySeconds = error instanceof ApiError && error.retryAfterSeconds;
    if (
      delaySeconds &&
      !isTransient(error) &&
      delaySeconds <= RESEND_DELAY_SECONDS
    ) {
      return delaySeconds;
    }
    throw error;
  }
}

export function useRequestCode(
  onSent: (resendAt: string, email: string) => void,
) {
  const {language} = useLanguage();
  return useWrite((api, email: string) => requestCode(api, {email, language}), {
    onSuccess: (delaySeconds, email) =>
      onSent(
        new Date(getServerTime() + delaySeconds * 1000).toISOString(),
        email,
      ),
  });
}

export function useVerifyCode(email: string) {
  const {language} = useLanguage();
  const {storeToken} = useSession();
  const queryClient = useQueryClient();
  return useWrite(async (api, code: string) => {
    const {token, user} = await api.post('/auth/verify', {
      body: {email, code, language},
    });
    queryClient.setQueryData(ME_KEY, user);
    await storeToken(token);
  });
}

/** Renews the token of a restored session once, in the background. */
export function useTokenRenewal(): void {
  const {api, getToken, storeToken} = useSession();
  const {mutate: renewToken} = useMutation({
    mutationFn: async (previousToken: string) => {
      const {token} = await api.post('/auth/renew');
      // A sign-out during the call must not be undone.
      if (getToken() === previousToken) {
        await storeToken(token);
      }
    },
  });

  useEffect(() => {
    const token = getToken();
    if (token) {
      renewToken(token);
    }
  }, [getToken, renewToken]);
}
