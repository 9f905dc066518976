const waitingQueries = new WeakSet();

/**
 * Refetches a query whose data changed on the server. A fetch in flight may predate the change, so
 * another follows it. Calls made meanwhile share that one, so a burst of events costs two requests.
 */
export async function refetchQuery(queryClient, queryKey) {
  const filters = { queryKey, exact: true };
  const query = queryClient.getQueryCache().find(filters);
  if (!query || waitingQueries.has(query)) return;
  if (query.state.fetchStatus === 'fetching') {
    waitingQueries.add(query);
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
    waitingQueries.delete(query);
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}
