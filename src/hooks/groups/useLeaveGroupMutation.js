import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { removeGroupFromList } from '../../sync/groupCache';
import { useIdentity } from '../useIdentity';

/** Takes `{ groupId }`. `onLeft` runs even if losing the board has unmounted the caller. */
export function useLeaveGroupMutation({ onLeft } = {}) {
  const { api, queryClient, queue } = useRuntime();
  const { userId } = useIdentity();
  return useMutation({
    async mutationFn({ groupId }) {
      // Queued marks count only while the user is a member.
      await queue.drain();
      await api.deleteMembership({ path: { groupId, userId } });
    },
    onSuccess(_data, { groupId }) {
      removeGroupFromList(queryClient, groupId);
      onLeft?.();
    },
  });
}
