import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getBoardQueryOptions, refetchBoard } from '../../sync/groupCache';
import { joinGroupRoom } from '../../sync/groupEvents';
import { PART_MARK_KIND } from '../../sync/partMarks';
import { overlayIntents } from '../../utils/boardChanges';
import { useIdentity } from '../useIdentity';
import { useIsOnline } from '../useIsOnline';
import { usePendingWrites } from '../usePendingWrites';
import { usePartIntentsInFlight } from './partMutations';

// An event is lost when a server process dies between its commit and its publish.
const POLL_INTERVAL_MS = 60_000;

/**
 * A group's live `{ group, round, members, parts }`, with the user's unconfirmed changes shown.
 * A part object keeps its identity until that part changes. A user who is no longer a member gets
 * the error `group_not_found` and no data. Without `groupId` the query is disabled.
 * With `isPolled`, a board that has not changed for POLL_INTERVAL_MS is refetched.
 */
export function useBoardQuery(groupId, { isPolled = false } = {}) {
  const { api, queryClient, realtime } = useRuntime();
  const { userId } = useIdentity();
  const isOnline = useIsOnline();
  const writes = usePendingWrites(PART_MARK_KIND);
  const intentsInFlight = usePartIntentsInFlight();

  useEffect(() => {
    if (!groupId) return undefined;
    return joinGroupRoom(realtime, groupId, () => refetchBoard(queryClient, groupId));
  }, [realtime, queryClient, groupId]);

  const select = useCallback(
    (board) => {
      const marks = writes.map((write) => write.payload);
      const intents = isOnline ? [...marks, ...intentsInFlight.flat()] : marks;
      return overlayIntents(board, intents, userId);
    },
    [writes, intentsInFlight, isOnline, userId],
  );

  const query = useQuery({
    ...getBoardQueryOptions(api, groupId),
    enabled: Boolean(groupId),
    refetchOnMount: 'always',
    refetchInterval: isPolled && isOnline && POLL_INTERVAL_MS,
    select,
  });
  return query.error?.code === 'group_not_found' ? { ...query, data: undefined } : query;
}
