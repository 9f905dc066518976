import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** What a screen shows while `query` has no data: a skeleton, or the offline or error state. */
export function QueryFallback({ query, skeletonHeights }) {
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return <Skeleton heights={skeletonHeights} />;
}
