import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** A group whose last open part was taken between two pages is in both, so ids are deduplicated. */
function listUniqueGroups({ pages }) {
  const groups = pages.flatMap((page) => page.items);
  return [...new Map(groups.map((group) => [group.id, group])).values()];
}

/** The loaded public groups as one list. Search terms are never written to storage. */
export function useDiscoverQuery({ searchText, book }) {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['discover', searchText, book],
    queryFn: ({ pageParam }) =>
      api.discoverGroups({ query: { query: searchText, book, cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listUniqueGroups,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
