import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Takes the display name. Works offline. */
export function useSetDisplayNameMutation() {
  const { account } = useRuntime();
  return useMutation({ mutationFn: account.setDisplayName });
}
