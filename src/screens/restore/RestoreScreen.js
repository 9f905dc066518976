import { useTranslation } from 'react-i18next';

import { usePrepareRestoreMutation } from '../../hooks/account/usePrepareRestoreMutation';
import { useRestoreMutation } from '../../hooks/account/useRestoreMutation';
import { showToast } from '../../store/useToastStore';
import { CodeEntryStep } from './CodeEntryStep';
import { CurrentDataStep } from './CurrentDataStep';

/** A restore changes the identity, and the navigator then starts again at Home. */
export function RestoreScreen() {
  const { i18n } = useTranslation();
  const prepareMutation = usePrepareRestoreMutation();
  const restoreMutation = useRestoreMutation({
    onSuccess: () => showToast({ message: i18n.t('account:restore.done') }),
  });

  const restore = (preparation, shouldDeleteCurrentUser) =>
    restoreMutation.mutate({ preparation, shouldDeleteCurrentUser });

  const submitCode = (recoveryCode) =>
    prepareMutation.mutate(recoveryCode, {
      onSuccess(preparation) {
        if (!preparation.hasCurrentData) restore(preparation, false);
      },
    });

  if (prepareMutation.data?.hasCurrentData) {
    return (
      <CurrentDataStep
        isLoading={restoreMutation.isPending}
        error={restoreMutation.error}
        onKeep={() => restore(prepareMutation.data, false)}
        onDelete={() => restore(prepareMutation.data, true)}
      />
    );
  }

  return (
    <CodeEntryStep
      isLoading={prepareMutation.isPending || restoreMutation.isPending}
      error={prepareMutation.error ?? restoreMutation.error}
      onSubmit={submitCode}
    />
  );
}
