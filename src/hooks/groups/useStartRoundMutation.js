import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroup, storeBoard } from '../../sync/groupCache';

/** Takes `{ groupId, currentRoundId }` and resolves to the board of the next round. */
export function useStartRoundMutation() {
  const { api, queryClient, queue } = useRuntime();
  return useMutation({
    async mutationFn({ groupId, currentRoundId }) {
      // The board shows the round complete as soon as its last marks are queued.
      await queue.drain();
      return api.createRound({ path: { groupId }, body: { currentRoundId } });
    },
    onSuccess: (board) => storeBoard(queryClient, board),
    onError(_error, { groupId }) {
      refetchGroup(queryClient, groupId);
    },
  });
}
