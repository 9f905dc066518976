export const POSITION_KIND = 'position';
export const COUNTER_KIND = 'counter';

export const readingKeys = { positions: () => ['positions'], counters: () => ['counters'] };

export function getCountersQueryOptions(api) {
  return { queryKey: readingKeys.counters(), queryFn: () => api.listCounters() };
}

/** Returns the newest of `positions` for each book, newest first. */
export function selectNewestPositions(positions) {
  return [...positions]
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
    .filter(
      (position, index, all) => all.findIndex(({ book }) => book === position.book) === index,
    );
}

/** Applies `changes` in order. Each is a counter, or `{ passageId, isRemoved: true }`. */
export function applyCounterChanges(counters, changes) {
  const countersById = new Map([...counters, ...changes].map((entry) => [entry.passageId, entry]));
  return [...countersById.values()].filter(({ isRemoved }) => !isRemoved);
}

function listPendingPayloads(queue, kind) {
  const { writes } = queue.store.getState();
  return writes.filter((write) => write.kind === kind).map((write) => write.payload);
}

/**
 * Queues `refId` as the position in `book` and returns its timestamp. The timestamp exceeds that of
 * the cached position, so that a phone with a slow clock can still move it.
 */
export async function enqueuePosition({ queue, queryClient }, { book, refId }) {
  const positions = queryClient.getQueryData(readingKeys.positions()) ?? [];
  const cachedPosition = positions.find((position) => position.book === book);
  const minimumTime = cachedPosition ? Date.parse(cachedPosition.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(Date.now(), minimumTime)).toISOString();
  const payload = { book, refId, updatedAt };
  await queue.enqueue([{ kind: POSITION_KIND, key: `position:${book}`, payload }]);
  return updatedAt;
}

/** Returns the cached counters with the queued changes applied. */
export function getCounters({ queue, queryClient }) {
  const counters = queryClient.getQueryData(readingKeys.counters()) ?? [];
  return applyCounterChanges(counters, listPendingPayloads(queue, COUNTER_KIND));
}

export function enqueueCounterChanges({ queue }, changes) {
  return queue.enqueue(
    changes.map((payload) => ({
      kind: COUNTER_KIND,
      key: `counter:${payload.passageId}`,
      payload,
    })),
  );
}
