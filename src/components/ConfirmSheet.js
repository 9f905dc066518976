import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';

/** Asks before an action. `message` names the consequence, and `error` shows a failed attempt. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
