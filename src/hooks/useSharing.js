import { showErrorToast } from '../i18n/showErrorToast';
import { useServices } from '../runtime/RuntimeContext';

/** The sharing service, with a failure shown as a toast. */
export function useSharing() {
  const { sharing } = useServices();
  return {
    shareText: (text) => sharing.shareText(text).catch(showErrorToast),
    shareFile: (file) => sharing.shareFile(file).catch(showErrorToast),
    shareView: (viewRef, fileName) => sharing.shareView(viewRef, fileName).catch(showErrorToast),
  };
}
