import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroup, storeBoard } from '../../sync/groupCache';

/** Takes `{ groupId, currentRoundId }` and resolves to the board of the next round. */
export function useStartRoundMutation() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ groupId, currentRoundId }) =>
      api.createRound({ path: { groupId }, body: { currentRoundId } }),
    onSuccess: (board) => storeBoard(queryClient, board),
    onError(_error, { groupId }) {
      refetchGroup(queryClient, groupId);
    },
  });
}
