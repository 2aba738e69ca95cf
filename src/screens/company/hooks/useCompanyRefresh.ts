import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

const COMPANY_QUERIES = {queryKey: ['company']};

/**
 * No socket event carries a company's data, so a screen refetches what is stale when it gains
 * focus. The returned function refetches all of it.
 */
export function useCompanyRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {...COMPANY_QUERIES, type: 'active', stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient]),
  );
  return () => queryClient.invalidateQueries(COMPANY_QUERIES);
}
