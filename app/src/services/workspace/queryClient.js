import { QueryCache, QueryClient } from '@tanstack/react-query';

const FRESH_MS = 2000;

const isOutOfScope = (error) => error?.status === 403 || error?.status === 404;

/** The screens' queries, mirrored in the screen cache. A query's `meta.toStore` says what of its data to keep. */
export function createQueryClient(screenCache) {
  // A cache that cannot be written only means a wait next time.
  const ignore = () => {};
  const queryCache = new QueryCache({
    onSuccess(data, { meta, queryHash }) {
      if (meta?.toStore) screenCache.write(queryHash, meta.toStore(data)).catch(ignore);
    },
    onError(error, query) {
      if (!isOutOfScope(error)) return;
      query.setState({ data: undefined });
      screenCache.forget(query.queryHash).catch(ignore);
    },
  });
  // The browser's idea of being online is only a hint, so a query always tries.
  const queries = { networkMode: 'always', retry: false, staleTime: FRESH_MS };
  return new QueryClient({ queryCache, defaultOptions: { queries } });
}

/** Reloads the queries that match. The library lets a first load stand for its own reload, though it began earlier. */
export async function refreshQueries(queryClient, filters) {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await Promise.all([
    queryClient.invalidateQueries(filters),
    ...firstLoads.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

/** Tries again the queries on screen whose last load failed for a reason that may have passed. */
export const retryFailedQueries = (queryClient) =>
  queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state: { error } }) => Boolean(error) && !isOutOfScope(error),
  });
