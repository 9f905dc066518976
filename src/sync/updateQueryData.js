/**
 * Applies `updater` to the query's data, if it has any. A fetch in flight may have read the server
 * before the change, so it is restarted instead of being allowed to overwrite the result.
 */
export function updateQueryData(queryClient, queryKey, updater) {
  const filters = { queryKey, exact: true };
  const isFetching = queryClient.isFetching(filters) > 0;
  const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState(queryKey) ?? {};
  if (isFetching) queryClient.cancelQueries(filters);
  // Keeping `updatedAt` and the invalidation stops a patch from making stale data look fresh.
  if (data !== undefined) {
    queryClient.setQueryData(queryKey, updater(data), { updatedAt: dataUpdatedAt });
  }
  if (isFetching || isInvalidated) {
    queryClient.invalidateQueries({ ...filters, refetchType: isFetching ? 'all' : 'none' });
  }
}
