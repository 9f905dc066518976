import { applyCounterChanges, COUNTER_KIND, POSITION_KIND, readingKeys } from '../readingProgress';
import { updateQueryData } from '../updateQueryData';

/** Creates the list if it was never fetched, so that a confirmed write stays visible offline. */
function updateCachedList(queryClient, queryKey, updater) {
  if (queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, [], { updatedAt: 1 });
  }
  updateQueryData(queryClient, queryKey, updater);
}

export const readingHandlers = {
  /** The payload is `{ book, refId, updatedAt }`. */
  [POSITION_KIND]: {
    send: ({ book, ...body }, { api }) => api.savePosition({ path: { book }, body }),

    onConfirmed(storedPosition, { book }, { queryClient }) {
      updateCachedList(queryClient, readingKeys.positions(), (positions) => [
        storedPosition,
        ...positions.filter((position) => position.book !== book),
      ]);
    },
  },

  /** The payload is `{ passageId, count, target }` or `{ passageId, isRemoved: true }`. */
  [COUNTER_KIND]: {
    send({ passageId, isRemoved, count, target }, { api }) {
      const path = { passageId };
      return isRemoved
        ? api.deleteCounter({ path })
        : api.saveCounter({ path, body: { count, target } });
    },

    onConfirmed(_, change, { queryClient }) {
      updateCachedList(queryClient, readingKeys.counters(), (counters) =>
        applyCounterChanges(counters, [change]),
      );
    },

    onRefused: (error) =>
      error.code === 'too_many_counters'
        ? { messageKey: 'reader:errors.too_many_counters' }
        : undefined,
  },
};
