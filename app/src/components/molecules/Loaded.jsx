import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Calls `children` with the data of every query, once all of it is there. */
export default function Loaded({ query, queries = [query], children }) {
  const awaited = queries.filter(({ data }) => data === undefined || data === null);
  if (awaited.length === 0) return children(...queries.map(({ data }) => data));
  const failed = awaited.find(({ error }) => error);
  if (!failed) return <LoadingState />;
  return <ErrorState error={failed.error} onRetry={() => awaited.forEach(({ refresh }) => refresh())} />;
}
