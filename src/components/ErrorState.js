import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError } from '../i18n/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A failed load with a retry. Without `error`, the load is waiting for a connection. */
export function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const isOffline = !error || isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-outline'}
      title={t(isOffline ? 'offlineTitle' : 'loadFailedTitle')}
      message={getErrorMessage(t, error ?? { code: 'network_unreachable' })}
    >
      <Button
        label={t('retry')}
        icon="refresh"
        variant="secondary"
        isLoading={isRetrying}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
