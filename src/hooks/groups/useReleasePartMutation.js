import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getCachedPart, refetchGroup, refetchGroupList, storeParts } from '../../sync/groupCache';
import { useIdentity } from '../useIdentity';
import { getPartMutationOptions } from './partMutations';

/**
 * Returns `{ groupId, part }` to the pool; the board shows it before the response. To undo a claim,
 * even one in flight, pass the part that was passed to the claim.
 */
export function useReleasePartMutation() {
  const { api, connection, queryClient, queue } = useRuntime();
  const { userId } = useIdentity();

  async function releasePart({ groupId, part }) {
    // A queued undo of this part must reach the server first.
    if (part.isPending) await queue.drain();
    const { id, version, claimedBy } = getCachedPart(queryClient, groupId, part);
    // After a lost claim, an admin's Undo must not release the winner's part.
    if (claimedBy !== (part.claimedBy ?? userId)) return;
    const releasedPart = await api.releasePart({ path: { partId: id }, body: { version } });
    storeParts(queryClient, groupId, [releasedPart]);
    refetchGroupList(queryClient);
  }

  return useMutation({
    ...getPartMutationOptions('release'),
    mutationFn: (variables) => connection.requireConnection(() => releasePart(variables)),
    onError(error, { groupId }) {
      if (error.status) refetchGroup(queryClient, groupId);
    },
  });
}
