import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { storeGroup } from '../../sync/groupCache';

/** Takes `{ groupId }` with any of `name`, `isPublic` and `adminId`. */
export function useUpdateGroupMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ groupId, ...body }) => api.updateGroup({ path: { groupId }, body }),
    onSuccess: (group) => storeGroup(queryClient, group),
  });
}
