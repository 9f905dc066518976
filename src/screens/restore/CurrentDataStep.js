import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RecoveryCodeCard } from '../../components/RecoveryCodeCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

/** Asks what happens to the identity that a restore is about to replace. */
export function CurrentDataStep({ isLoading, error, onKeep, onDelete }) {
  const { t } = useTranslation('account');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const footer = (
    <Button
      label={t('restore.current.keep')}
      isLoading={isLoading && !isConfirmingDeletion}
      onPress={onKeep}
    />
  );
  return (
    <Screen title={t('restore.title')} footer={footer}>
      <Banner
        icon="alert-circle-outline"
        title={t('restore.current.title')}
        message={t('restore.current.message')}
      />
      <Section title={t('restore.current.codeLabel')}>
        <RecoveryCodeCard />
      </Section>
      {!isConfirmingDeletion && <ErrorBanner error={error} />}
      <Button
        label={t('restore.current.delete')}
        icon="trash-outline"
        variant="danger"
        isDisabled={isLoading}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('restore.current.deleteTitle')}
        message={t('restore.current.deleteMessage')}
        confirmLabel={t('restore.current.deleteConfirm')}
        isLoading={isLoading}
        error={error}
        onConfirm={onDelete}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
