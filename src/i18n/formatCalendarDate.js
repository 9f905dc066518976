import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { tr } from 'date-fns/locale/tr';

const LOCALES = { tr, en: enGB, nl };

function formatWith(language, date, pattern) {
  return format(parseISO(date), pattern, { locale: LOCALES[language] });
}

/** Returns "10 January", with the year if `date` is not in the year of `today`. */
export function formatCalendarDate(language, date, today) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatWith(language, date, isCurrentYear ? 'd MMMM' : 'd MMMM y');
}

/** Returns "10 January 2027" for the day of an ISO `timestamp` in the phone's time zone. */
export function formatTimestamp(language, timestamp) {
  return formatWith(language, timestamp, 'd MMMM y');
}

/** Returns "3 – 10 January 2027", leaving out what the first day shares with the last. */
export function formatTimestampRange(language, firstTimestamp, lastTimestamp) {
  const isShared = (pattern) =>
    formatWith(language, firstTimestamp, pattern) === formatWith(language, lastTimestamp, pattern);
  const lastDay = formatTimestamp(language, lastTimestamp);
  if (isShared('d M y')) return lastDay;
  let firstPattern = 'd MMMM y';
  if (isShared('y')) firstPattern = isShared('M') ? 'd' : 'd MMMM';
  return `${formatWith(language, firstTimestamp, firstPattern)} – ${lastDay}`;
}

export function formatMonth(language, date) {
  return formatWith(language, date, 'LLLL y');
}

/** Lists the short weekday names from Monday. */
export function listWeekdayNames(language) {
  return [1, 2, 3, 4, 5, 6, 0].map((weekday) =>
    LOCALES[language].localize.day(weekday, { width: 'short' }),
  );
}

/** Returns "Sunday 10 January", in the word order of `language`. */
export function formatDateWithWeekday(language, date) {
  return formatWith(language, date, language === 'tr' ? 'd MMMM EEEE' : 'EEEE d MMMM');
}
