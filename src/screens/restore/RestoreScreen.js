import { useTranslation } from 'react-i18next';

import { usePrepareRestoreMutation } from '../../hooks/account/usePrepareRestoreMutation';
import { useRestoreMutation } from '../../hooks/account/useRestoreMutation';
import { useIdentity } from '../../hooks/useIdentity';
import { showToast } from '../../store/useToastStore';
import { CodeEntryStep } from './CodeEntryStep';
import { CurrentDataStep } from './CurrentDataStep';

export function RestoreScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { isOnboarded } = useIdentity();
  const prepareMutation = usePrepareRestoreMutation();
  const restoreMutation = useRestoreMutation();

  function finishRestore() {
    showToast({ message: t('restore.done') });
    // At first launch the navigator leaves this screen by itself.
    if (isOnboarded) navigation.popToTop();
  }

  const restore = (preparation, shouldDeleteCurrentUser) =>
    restoreMutation.mutate({ preparation, shouldDeleteCurrentUser }, { onSuccess: finishRestore });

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
