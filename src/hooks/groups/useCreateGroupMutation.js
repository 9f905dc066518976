import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroupList } from '../../sync/groupCache';

/** Takes a GroupCreate body and resolves to the group. */
export function useCreateGroupMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body) => api.createGroup({ body }),
    // A request that timed out may still have created the group.
    onSettled() {
      refetchGroupList(queryClient);
    },
  });
}
