import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LocalQuery, PageParams } from '../db/queries/defineQuery';
import { useWorkspace } from './useWorkspace';

export const PAGE_SIZE = 40;

export interface PagedResult<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  isError: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => unknown;
}

/** Reads from SQLite, and again after each write to one of the query's tables. */
export function useLocalQuery<Result>(query: LocalQuery<undefined, Result>): UseQueryResult<Result>;
export function useLocalQuery<Params, Result>(
  query: LocalQuery<Params, Result>,
  params: Params,
): UseQueryResult<Result>;
export function useLocalQuery<Params, Result>(query: LocalQuery<Params, Result>, params?: Params) {
  const { database } = useWorkspace();
  return useQuery({
    queryKey: [query.name, params],
    queryFn: () => database.runQuery(query, params as Params),
    meta: { tableNames: query.tableNames },
  });
}

/** Reads a list a page at a time. When `params` change, the old items stay until the new load. */
export function usePagedQuery<Params extends PageParams, Item>(
  query: LocalQuery<Params, Item[]>,
  params: Omit<Params, keyof PageParams>,
): PagedResult<Item> {
  const { database } = useWorkspace();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [query.name, 'pages', params],
    queryFn: ({ pageParam: offset }) =>
      database.runQuery(query, { ...params, limit: PAGE_SIZE, offset } as Params),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    placeholderData: keepPreviousData,
    meta: { tableNames: query.tableNames },
  });
  const items = useMemo(() => data?.pages.flat(), [data]);
  const loadNextPage = () => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { items, isError, hasNextPage, loadNextPage, refetch };
}
