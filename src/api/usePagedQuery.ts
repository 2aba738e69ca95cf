import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {ApiClient} from './client';
import type {Page} from './types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (
    api: ApiClient,
    cursor: string | undefined,
  ) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: flattenPages<Item>,
  });
}
