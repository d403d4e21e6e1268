import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import {getReasonCode, type ReasonCode} from '@/api/reasonCode';

export interface PagedResult<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  getKey: (row: Row) => string;
  /** Of the last request, which may have left earlier rows in place. */
  reasonCode: ReasonCode | null;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
  refresh: () => Promise<unknown>;
}

interface PagedQueryOptions<Row> {
  queryKey: QueryKey;
  fetchPage: (
    offset: number,
    signal: AbortSignal,
  ) => Promise<{rows: Row[]; nextOffset: number | null}>;
  getKey: (row: Row) => string;
  /** Shows the rows of the previous key until those of the new one load. */
  keepsPreviousRows?: boolean;
}

/** Loads a list by offset. Keep the identity of `getKey` between renders. */
export function usePagedQuery<Row>({
  queryKey,
  fetchPage,
  getKey,
  keepsPreviousRows = false,
}: PagedQueryOptions<Row>): PagedResult<Row> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
    staleTime: 0,
  });
  const rows = useMemo(() => {
    const allRows = query.data?.pages.flatMap(page => page.rows);
    // A row repeats when another one was inserted before it between two requests.
    return (
      allRows && [...new Map(allRows.map(row => [getKey(row), row])).values()]
    );
  }, [query.data, getKey]);

  return {
    rows,
    getKey,
    reasonCode:
      query.isError && !query.isFetching ? getReasonCode(query.error) : null,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isError) {
        void query.fetchNextPage({cancelRefetch: false});
      }
    },
    retry: () =>
      void (query.isFetchNextPageError
        ? query.fetchNextPage()
        : query.refetch()),
    refresh: query.refetch,
  };
}
