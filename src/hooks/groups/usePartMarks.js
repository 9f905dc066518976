import { useMemo } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getCachedBoard } from '../../sync/groupCache';
import { enqueuePartMarks } from '../../sync/partMarks';
import { getPartsReading } from '../../utils/roundProgress';
import { useFinishReading } from '../reading/useFinishReading';
import { waitForPartMutations } from './partMutations';

/** Both functions take parts of a board, work offline, and resolve once the write is persisted. */
export function usePartMarks() {
  const runtime = useRuntime();
  const finishReading = useFinishReading();
  return useMemo(() => {
    async function enqueueIntent(groupId, parts, intent) {
      await waitForPartMutations(runtime.queryClient, parts);
      await enqueuePartMarks(runtime, groupId, parts, intent);
    }
    return {
      async markPartsRead({ groupId, parts, viaPrint = false }) {
        const { book } = getCachedBoard(runtime.queryClient, groupId).group;
        const reading = getPartsReading(
          book,
          parts.map(({ index }) => index),
        );
        await enqueueIntent(groupId, parts, { action: 'read', viaPrint });
        await finishReading({ scopeId: groupId, reading });
      },
      undoPartsRead: ({ groupId, parts }) => enqueueIntent(groupId, parts, { action: 'undo' }),
    };
  }, [runtime, finishReading]);
}
