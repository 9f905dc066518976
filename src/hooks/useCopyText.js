import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '../store/useToastStore';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  return async function copyText(text) {
    await Clipboard.setStringAsync(text);
    showToast({ message: t('copied') });
  };
}
