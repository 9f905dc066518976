import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getCachedPart, refetchGroup, refetchGroupList, storeParts } from '../../sync/groupCache';
import { getPartMutationOptions } from './partMutations';

/** An open part has a newer version only if someone has claimed and released it. */
function convertStaleVersionError(error) {
  if (error.code !== 'part_changed') throw error;
  throw new ApiError({ code: 'part_taken', status: error.status, cause: error });
}

/** Claims all of `{ groupId, parts }` or none. The board shows the claim before the response. */
export function useClaimPartsMutation() {
  const { api, connection, queryClient } = useRuntime();

  async function claimParts({ groupId, parts }) {
    const references = parts.map((part) => {
      const { id, version } = getCachedPart(queryClient, groupId, part);
      return { id, version };
    });
    const claimedParts = await api
      .claimParts({
        path: { roundId: parts[0].roundId },
        body: { parts: references },
      })
      .catch(convertStaleVersionError);
    storeParts(queryClient, groupId, claimedParts);
    refetchGroupList(queryClient);
    return claimedParts;
  }

  return useMutation({
    ...getPartMutationOptions('claim'),
    mutationFn: (variables) => connection.requireConnection(() => claimParts(variables)),
    onError(error, { groupId }) {
      if (error.status) refetchGroup(queryClient, groupId);
    },
  });
}
