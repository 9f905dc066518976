import { useTranslation } from 'react-i18next';

/** Returns the props that offer a long press's result to screen readers as a named action. */
export function useMeaningAction(showMeaning) {
  const { t } = useTranslation('reader');
  return {
    accessibilityActions: [{ name: 'longpress', label: t('meaning.show') }],
    onAccessibilityAction: showMeaning,
  };
}
