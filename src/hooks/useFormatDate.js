import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../i18n/formatCalendarDate';
import { useToday } from './useToday';

/** Returns a function that formats a calendar date in the app's language. */
export function useFormatDate() {
  const { i18n } = useTranslation();
  const today = useToday();
  return (date) => formatCalendarDate(i18n.language, date, today);
}
