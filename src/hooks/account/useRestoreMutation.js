import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { usePreferenceStore } from '../../store/usePreferenceStore';

/** Takes `{ preparation, shouldDeleteCurrentUser }`. A new phone also adopts the user's language. */
export function useRestoreMutation({ onSuccess }) {
  const { account, identity } = useRuntime();
  const setLanguage = usePreferenceStore((state) => state.setLanguage);
  return useMutation({
    async mutationFn({ preparation, shouldDeleteCurrentUser }) {
      if (!identity.store.getState().isOnboarded) setLanguage(preparation.user.language);
      await account.restore(preparation, { shouldDeleteCurrentUser });
    },
    onSuccess,
  });
}
