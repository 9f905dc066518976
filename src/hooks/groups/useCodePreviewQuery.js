import { useQuery } from '@tanstack/react-query';

import { groupKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';

/** The group or live session that a parsed code names. Without `code` the query is disabled. */
export function useCodePreviewQuery(code) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: groupKeys.codePreview(code),
    queryFn: () => api.getCodePreview({ path: { code } }),
    enabled: Boolean(code),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
