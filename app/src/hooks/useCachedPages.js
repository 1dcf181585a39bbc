import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useQueryState } from './useQueryState';
import { useStoredOptions } from './useStoredOptions';

const firstPage = ({ pages }) => ({ pages: pages.slice(0, 1), pageParams: [null] });

/** A paged list whose first page is cached. `fetchPage(cursor)` gives `{items, next}`. */
export function useCachedPages(key, fetchPage, options = {}) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...useStoredOptions(key, options, firstPage),
  });
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) fetchNextPage();
  }, [hasNextPage, isFetchingNextPage, fetchNextPage]);
  return { items, loadMore, ...useQueryState(query) };
}
