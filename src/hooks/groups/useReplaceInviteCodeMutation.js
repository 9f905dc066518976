import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { storeGroup } from '../../sync/groupCache';

/** Takes `{ groupId }`. */
export function useReplaceInviteCodeMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ groupId }) => api.replaceInviteCode({ path: { groupId } }),
    onSuccess: (group) => storeGroup(queryClient, group),
  });
}
