import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../i18n/showErrorToast';

/** Returns a stable rejection handler that shows the error's message in a toast. */
export function useErrorToast() {
  const { t } = useTranslation();
  return useCallback((error) => showErrorToast(t, error), [t]);
}
