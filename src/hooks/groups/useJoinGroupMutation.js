import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroup } from '../../sync/groupCache';

/** Takes `{ inviteCode }` or `{ groupId }`, with a Hizb plan if needed, and resolves to the group. */
export function useJoinGroupMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body) => api.createMembership({ body }),
    onSuccess(group) {
      refetchGroup(queryClient, group.id);
    },
  });
}
