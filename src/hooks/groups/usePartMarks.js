import { useMemo } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { enqueuePartMarks } from '../../sync/partMarks';
import { waitForPartMutations } from './partMutations';

/** Both functions take parts of a board, work offline, and resolve once the write is persisted. */
export function usePartMarks() {
  const runtime = useRuntime();
  return useMemo(() => {
    async function enqueueIntent(groupId, parts, intent) {
      await waitForPartMutations(runtime.queryClient, parts);
      await enqueuePartMarks(runtime, groupId, parts, intent);
    }
    return {
      markPartsRead: ({ groupId, parts, viaPrint = false }) =>
        enqueueIntent(groupId, parts, { action: 'read', viaPrint }),
      undoPartsRead: ({ groupId, parts }) => enqueueIntent(groupId, parts, { action: 'undo' }),
    };
  }, [runtime]);
}
