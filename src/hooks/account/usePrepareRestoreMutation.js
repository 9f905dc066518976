import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Takes a recovery code, and resolves to the `preparation` that useRestoreMutation takes. */
export function usePrepareRestoreMutation() {
  const { account } = useRuntime();
  return useMutation({ mutationFn: account.prepareRestore });
}
