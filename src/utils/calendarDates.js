import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

// A calendar date is a "YYYY-MM-DD" string. It has no time zone, so a stored date means the same
// day after a DST change or a flight, and two dates compare correctly as strings.

/** Returns the calendar date of `instant` in the phone's time zone. */
export function toCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of days from `firstDate` to `lastDate`; negative if `lastDate` is earlier. */
export function countDaysBetween(firstDate, lastDate) {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
}

/** Lists `dayCount` consecutive dates from `firstDate`; none if `dayCount` is not positive. */
export function listCalendarDates(firstDate, dayCount) {
  const firstDay = parseISO(firstDate);
  return Array.from({ length: dayCount }, (_, offset) => toCalendarDate(addDays(firstDay, offset)));
}

export function getMillisecondsUntilMidnight(instant) {
  return startOfDay(addDays(instant, 1)) - instant;
}
