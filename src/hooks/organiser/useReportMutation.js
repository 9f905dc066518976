import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Takes `{ groupId, userId, reason, comment }`. Without `userId` the group itself is reported. */
export function useReportMutation() {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (body) => api.createReport({ body }) });
}
