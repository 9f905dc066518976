import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { showToast } from '../../store/useToastStore';

/** Returns a rejection handler that shows the error's message in a toast. */
export function useErrorToast() {
  const { t } = useTranslation();
  return useCallback((error) => showToast({ message: getErrorMessage(t, error) }), [t]);
}
