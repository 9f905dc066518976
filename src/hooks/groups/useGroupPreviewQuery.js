import { useQuery } from '@tanstack/react-query';

import { groupKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';

/** A public group's preview. Without `groupId` the query is disabled. */
export function useGroupPreviewQuery(groupId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: groupKeys.publicPreview(groupId),
    queryFn: () => api.getGroupPreview({ path: { groupId } }),
    enabled: Boolean(groupId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
