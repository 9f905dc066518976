import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { usePreferenceStore } from '../../store/usePreferenceStore';

/** Changes the interface language at once and queues it for the user's server record. */
export function useSetLanguageMutation() {
  const { account } = useRuntime();
  const setLanguage = usePreferenceStore((state) => state.setLanguage);
  return useMutation({ onMutate: setLanguage, mutationFn: account.saveLanguage });
}
