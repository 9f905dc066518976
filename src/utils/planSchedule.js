import { listCalendarDates } from './calendarDates';
import { getSegmentReading } from './planSegments';

/**
 * @typedef {object} PlanDay
 * @property {string} date
 * @property {number} dayNumber 1-based, within the plan or its cycle
 * @property {number} planDays the length of the plan that the day belongs to
 * @property {'read'|'missed'|'due'|'upcoming'} status
 * @property {object} reading
 * @property {object} source the Reader's `source` route parameter for this day
 *
 * @typedef {object} Schedule What the screens show of a solo plan or a Hizb plan.
 * @property {PlanDay[]} days every day of the plan, or of its current cycle
 * @property {PlanDay|null} currentDay today's; null before the first day and after the last
 * @property {PlanDay|null} nextDay the first unread day after today
 * @property {PlanDay[]} missedDays oldest first
 * @property {number} readCount how many of `days` are read
 * @property {boolean} isComplete
 */

/** Missed is derived here and never stored, so it needs no midnight job. */
export function getDayStatus({ date, isRead }, today) {
  if (isRead) return 'read';
  if (date < today) return 'missed';
  return date === today ? 'due' : 'upcoming';
}

/** @returns {Schedule} */
export function createSoloSchedule(plan, today) {
  const dates = listCalendarDates(plan.startDate, plan.days);
  const days = plan.segments.map((segment) => {
    const date = dates[segment.day - 1];
    return {
      date,
      dayNumber: segment.day,
      planDays: plan.days,
      status: getDayStatus({ date, isRead: segment.status === 'read' }, today),
      reading: getSegmentReading(plan.book, segment),
      source: { type: 'plan', planId: plan.id, day: segment.day },
    };
  });
  const readCount = days.filter((day) => day.status === 'read').length;
  return {
    days,
    currentDay: days.find((day) => day.date === today) ?? null,
    nextDay: days.find((day) => day.status === 'upcoming') ?? null,
    missedDays: days.filter((day) => day.status === 'missed'),
    readCount,
    isComplete: readCount === days.length,
  };
}

/** Returns the day to offer next: today's, else the next unread one, else the oldest missed one. */
export function selectDayToRead({ currentDay, missedDays, nextDay }) {
  return currentDay?.status === 'due' ? currentDay : (nextDay ?? missedDays[0] ?? null);
}
