import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { groupKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getBoardQueryOptions, getCachedBoard, refetchGroupList } from '../../sync/groupCache';
import { joinGroupRoom } from '../../sync/groupEvents';
import { PART_MARK_KIND } from '../../sync/partMarks';
import { overlayMarksOnSummaries } from '../../utils/boardChanges';
import { listClaimedParts } from '../../utils/roundProgress';
import { useIdentity } from '../useIdentity';
import { usePendingWrites } from '../usePendingWrites';

function hasClaimedParts(board, group, userId) {
  if (board?.round.id !== group.currentRoundId) return false;
  const cachedIndexes = listClaimedParts(board.parts, userId).map(({ index }) => index);
  return group.myClaimedIndexes.every((index) => cachedIndexes.includes(index));
}

/** Marking a part offline needs its board, so a board that lacks the user's parts is fetched. */
function updateCachedBoards({ api, queryClient, userId }, groups) {
  queryClient.removeQueries({
    queryKey: groupKeys.boards(),
    type: 'inactive',
    predicate: ({ queryKey: [, groupId] }) => !groups.some(({ id }) => id === groupId),
  });
  for (const group of groups) {
    const hasOwnReading = group.book === 'hizb' || group.myClaimedIndexes.length > 0;
    if (!hasOwnReading) continue;
    if (hasClaimedParts(getCachedBoard(queryClient, group.id), group, userId)) continue;
    queryClient.prefetchQuery({ ...getBoardQueryOptions(api, group.id), staleTime: 0 });
  }
}

/** The user's groups, live while mounted. Queued marks are included and set `isPending`. */
export function useGroupsQuery() {
  const { api, queryClient, realtime } = useRuntime();
  const { userId } = useIdentity();
  const writes = usePendingWrites(PART_MARK_KIND);

  const select = useCallback(
    (groups) =>
      overlayMarksOnSummaries(
        groups,
        writes.map((write) => write.payload),
      ),
    [writes],
  );

  const query = useQuery({
    queryKey: groupKeys.list(),
    async queryFn() {
      const groups = await api.listGroups();
      updateCachedBoards({ api, queryClient, userId }, groups);
      return groups;
    },
    select,
  });

  const joinedGroupIds = query.data?.map(({ id }) => id).join();
  useEffect(() => {
    const groupIds = joinedGroupIds ? joinedGroupIds.split(',') : [];
    const leaveFunctions = groupIds.map((groupId) =>
      joinGroupRoom(realtime, groupId, () => refetchGroupList(queryClient)),
    );
    return () => leaveFunctions.forEach((leaveRoom) => leaveRoom());
  }, [realtime, queryClient, joinedGroupIds]);

  return query;
}
