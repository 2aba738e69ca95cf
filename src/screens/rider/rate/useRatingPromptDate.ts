import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useMe} from '../../../api/me';
import {useServices} from '../../../context/ServicesContext';

/**
 * The stored date on which the most recently prompted trip stops being rateable. Launch prompts
 * for no earlier trip, so skipped prompts do not pile up.
 */
export function useRatingPromptDate(): {
  /** Epoch milliseconds; undefined until storage has been read. */
  promptDate: number | undefined;
  storePromptDate: (canRateUntil: string) => Promise<void>;
} {
  const {storage} = useServices();
  const storageKey = `ratingPromptDate:${useMe().id}`;
  const readPromptDate = useCallback(
    async () => Number(await storage.getItem(storageKey)),
    [storage, storageKey],
  );
  const {data: promptDate} = useQuery({
    queryKey: [storageKey],
    queryFn: readPromptDate,
  });

  const storePromptDate = useCallback(
    async (canRateUntil: string) => {
      const laterDate = Math.max(
        await readPromptDate(),
        Date.parse(canRateUntil),
      );
      await storage.setItem(storageKey, String(laterDate));
    },
    [storage, storageKey, readPromptDate],
  );

  return {promptDate, storePromptDate};
}
