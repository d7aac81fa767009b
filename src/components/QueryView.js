import ErrorState from './ErrorState.js';
import SkeletonList from './SkeletonList.js';

/** Renders `children(data)` for a useQuery result, or its loading or error state. */
export default function QueryView({ query, skeletonRowCount, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonList rowCount={skeletonRowCount} />;
}
