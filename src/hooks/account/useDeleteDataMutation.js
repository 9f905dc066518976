import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Deletes the user on the server and then on this phone, which returns to first launch. */
export function useDeleteDataMutation({ onSuccess }) {
  const { account } = useRuntime();
  return useMutation({ mutationFn: account.deleteData, onSuccess });
}
