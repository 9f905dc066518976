import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { Banner } from './Banner';

/** Shows why a save failed, or nothing when `error` is empty. */
export function ErrorBanner({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(t, error)}
    />
  );
}
