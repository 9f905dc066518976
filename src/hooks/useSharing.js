import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../i18n/showErrorToast';
import { useServices } from '../runtime/RuntimeContext';

/** The sharing service, with a failure shown as a toast. */
export function useSharing() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showError = (error) => showErrorToast(t, error);
  return {
    shareText: (text) => sharing.shareText(text).catch(showError),
    shareFile: (file) => sharing.shareFile(file).catch(showError),
    shareView: (viewRef, fileName) => sharing.shareView(viewRef, fileName).catch(showError),
  };
}
