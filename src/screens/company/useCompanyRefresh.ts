import {useQueryClient} from '@tanstack/react-query';

/** Returns a function that refetches all of the company's data on screen. */
export function useCompanyRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: ['company']});
}
