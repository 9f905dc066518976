import { useMutationState } from '@tanstack/react-query';

const MUTATION_KEY = ['partChange'];
const PENDING_FILTERS = { mutationKey: MUTATION_KEY, status: 'pending' };

/** Claims and releases share a scope, so they reach the server in the order of the taps. */
export function getPartMutationOptions(action) {
  return { mutationKey: [...MUTATION_KEY, action], scope: { id: 'partChange' } };
}

function listIntents({ options, state: { variables } }) {
  const [, action] = options.mutationKey;
  const parts = variables.parts ?? [variables.part];
  return parts.map((part) => ({ action, partId: part.id, ownerId: part.claimedBy }));
}

/** The claims and releases in flight. A board shows them, so a failure rolls back by itself. */
export function usePartIntentsInFlight() {
  return useMutationState({ filters: PENDING_FILTERS, select: listIntents });
}

/** Resolves once no claim or release of `parts` is in flight, when their versions are known. */
export function waitForPartMutations(queryClient, parts) {
  const mutationCache = queryClient.getMutationCache();
  const isSettled = () =>
    !mutationCache
      .findAll(PENDING_FILTERS)
      .flatMap(listIntents)
      .some(({ partId }) => parts.some(({ id }) => id === partId));

  return new Promise((resolve) => {
    const resolveIfSettled = () => {
      if (!isSettled()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = mutationCache.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}
