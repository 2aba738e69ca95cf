import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useSession} from '../context/SessionContext';
import {ME_KEY} from './me';
import {useWrite} from './useWrite';

export function useRequestCode() {
  const {language} = useLanguage();
  return useWrite((api, email: string) =>
    api.post('/auth/code', {body: {email, language}}),
  );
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

/** Ends the session on this phone even when the server cannot be reached. */
export function useSignOut() {
  const {api, endSession} = useSession();
  return useMutation({
    mutationFn: () => api.post('/auth/logout'),
    onSettled: endSession,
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
