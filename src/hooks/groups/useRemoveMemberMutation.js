import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroup } from '../../sync/groupCache';

/** Takes `{ groupId, userId }`, and settles once the board no longer lists the member. */
export function useRemoveMemberMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ groupId, userId }) => api.deleteMembership({ path: { groupId, userId } }),
    onSuccess: (_data, { groupId }) => refetchGroup(queryClient, groupId),
  });
}
