import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Loads a cursor-paged list for PagedList. `fetchPage({ cursor, signal })` resolves to
 * `{ items, nextCursor }`. `items` is undefined until the first page has arrived.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      ...options,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    items,
    firstPage: data?.pages[0],
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  };
}
