import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {useRef} from 'react';
import {useServices} from '../context/ServicesContext';
import {useApi} from '../context/SessionContext';
import {isTransient} from './ApiError';
import type {ApiClient} from './client';

/**
 * A mutation with an Idempotency-Key made at the tap. After a transient failure the outcome is
 * unknown, so repeating the same variables reuses the key.
 */
export function useWrite<Result, Variables = void>(
  sendWrite: (api: ApiClient, variables: Variables) => Promise<Result>,
  options: Omit<
    UseMutationOptions<Result, Error, Variables>,
    'mutationFn'
  > = {},
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const {haptics} = useServices();
  const unsettledKeys = useRef(new Map<string, string>()).current;

  return useMutation({
    ...options,
    mutationFn: async variables => {
      const input = JSON.stringify(variables ?? null);
      const key = unsettledKeys.get(input) ?? nanoid();
      unsettledKeys.set(input, key);
      try {
        const result = await sendWrite(api.withIdempotencyKey(key), variables);
        unsettledKeys.clear();
        return result;
      } catch (error) {
        if (!isTransient(error)) {
          unsettledKeys.delete(input);
        }
        haptics.trigger('error');
        throw error;
      }
    },
  });
}
