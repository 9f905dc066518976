import { useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

const mergePages = ({ pages }) => ({
  book: pages[0].book,
  groupName: pages[0].groupName,
  completedCount: pages[0].completedCount,
  rounds: pages.flatMap((page) => page.items),
});

/** `{ book, groupName, completedCount, rounds }` with the loaded completed rounds, newest first. */
export function useRoundHistoryQuery(groupId) {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['roundHistory', groupId],
    queryFn: ({ pageParam }) =>
      api.listCompletedRounds({ path: { groupId }, query: { cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
