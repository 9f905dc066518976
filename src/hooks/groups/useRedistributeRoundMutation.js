import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { storeBoard } from '../../sync/groupCache';

/** Takes `{ roundId }` and resolves to the board. */
export function useRedistributeRoundMutation() {
  const { api, queryClient, queue } = useRuntime();
  return useMutation({
    async mutationFn({ roundId }) {
      // Otherwise a bab with a queued mark would go to another member.
      await queue.drain();
      return api.redistributeRound({ path: { roundId } });
    },
    onSuccess: (board) => storeBoard(queryClient, board),
  });
}
