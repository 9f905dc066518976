import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteDataMutation } from '../../hooks/account/useDeleteDataMutation';
import { showToast } from '../../store/useToastStore';

export function DeleteDataSheet({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const mutation = useDeleteDataMutation({
    onSuccess: () => showToast({ message: t('deleteData.done') }),
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('deleteData.title')}
      message={t('deleteData.message')}
      confirmLabel={t('deleteData.confirm')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
      onClose={closeSheet}
    />
  );
}
