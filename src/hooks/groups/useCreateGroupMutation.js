import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchGroupList } from '../../sync/groupCache';

/** Takes a GroupCreate body and resolves to the group. A repeat of a body creates nothing. */
export function useCreateGroupMutation() {
  const { api, queryClient } = useRuntime();
  const [keysByBody] = useState(() => new Map());

  function getIdempotencyKey(body) {
    const serializedBody = JSON.stringify(body);
    if (!keysByBody.has(serializedBody)) keysByBody.set(serializedBody, randomUUID());
    return keysByBody.get(serializedBody);
  }

  return useMutation({
    mutationFn: (body) =>
      api.createGroup({ body: { ...body, idempotencyKey: getIdempotencyKey(body) } }),
    // A request that timed out may still have created the group.
    onSettled() {
      refetchGroupList(queryClient);
    },
  });
}
