import { addCalendarDays, countDaysBetween, listCalendarDates } from './calendarDates';
import { getDayStatus } from './planSchedule';
import { getHizbReading } from './planSegments';

// `progress` is one member's plan in one group: `{ groupId, planDays, startDate, marks }`. A mark is
// `{ date, dayIndex, planDays, status }`. Marks dated before `startDate` belong to earlier plans.

/** Returns the cycle that holds `today`; the first cycle if the plan has not started. */
export function getCurrentCycle({ planDays, startDate }, today) {
  const completedCount = Math.floor(Math.max(0, countDaysBetween(startDate, today)) / planDays);
  return {
    number: completedCount + 1,
    firstDate: addCalendarDays(startDate, completedCount * planDays),
  };
}

function createDay(groupId, { date, dayIndex, planDays, status }, today) {
  return {
    date,
    dayNumber: dayIndex,
    planDays,
    status: getDayStatus({ date, isRead: status === 'read' }, today),
    reading: getHizbReading(planDays, dayIndex),
    source: { type: 'hizb', groupId, date },
  };
}

/** Returns the stored mark for `date`, or an unread one from the current plan, or null. */
export function findHizbMark({ planDays, startDate, marks }, date) {
  const storedMark = marks.find((mark) => mark.date === date);
  if (storedMark) return storedMark;
  if (date < startDate) return null;
  const dayIndex = (countDaysBetween(startDate, date) % planDays) + 1;
  return { date, dayIndex, planDays, status: 'missed' };
}

export function findHizbDay(progress, date, today) {
  const mark = findHizbMark(progress, date);
  return mark && createDay(progress.groupId, mark, today);
}

/** Lists a missed mark for each day of the current plan before `endDate` that has no mark. */
export function listUnmarkedDays({ planDays, startDate, marks }, endDate) {
  const markedDates = new Set(marks.map((mark) => mark.date));
  return listCalendarDates(startDate, countDaysBetween(startDate, endDate))
    .map((date, offset) => ({
      date,
      dayIndex: (offset % planDays) + 1,
      planDays,
      status: 'missed',
    }))
    .filter((mark) => !markedDates.has(mark.date));
}

function findNextDay(progress, today) {
  const markedDates = new Set(progress.marks.map((mark) => mark.date));
  let date = today < progress.startDate ? progress.startDate : addCalendarDays(today, 1);
  while (markedDates.has(date)) date = addCalendarDays(date, 1);
  return findHizbDay(progress, date, today);
}

/** @returns {import('./planSchedule').Schedule & { cycleNumber: number }} */
export function createHizbSchedule(progress, today) {
  const cycle = getCurrentCycle(progress, today);
  const days = listCalendarDates(cycle.firstDate, progress.planDays).map((date) =>
    findHizbDay(progress, date, today),
  );
  const missedDays = [...progress.marks, ...listUnmarkedDays(progress, today)]
    .filter((mark) => mark.status === 'missed' && mark.date < today)
    .sort((left, right) => (left.date < right.date ? -1 : 1))
    .map((mark) => createDay(progress.groupId, mark, today));
  const readCount = days.filter((day) => day.status === 'read').length;
  return {
    days,
    currentDay: findHizbDay(progress, today, today),
    nextDay: findNextDay(progress, today),
    missedDays,
    readCount,
    isComplete: readCount === days.length,
    cycleNumber: cycle.number,
  };
}

/**
 * Whether `progress` agrees with `readDates` of a board. Those are only the recent ones, so a date
 * that they lack counts as undone from the current cycle on.
 */
export function hasSameReadDates(progress, readDates, today) {
  const { firstDate } = getCurrentCycle(progress, today);
  const ownDates = progress.marks.filter(({ status }) => status === 'read').map(({ date }) => date);
  return (
    readDates.every((date) => ownDates.includes(date)) &&
    ownDates.every((date) => date < firstDate || readDates.includes(date))
  );
}

/** Returns the latest day that `member` has read in their current cycle, or 0. */
export function getDayReached({ planDays, startDate, readDates }, today) {
  const { firstDate } = getCurrentCycle({ planDays, startDate }, today);
  const endDate = addCalendarDays(firstDate, planDays);
  const latestDate = readDates
    .filter((date) => date >= firstDate && date < endDate)
    .sort()
    .pop();
  return latestDate ? countDaysBetween(firstDate, latestDate) + 1 : 0;
}

/** Returns the mean of `dayReached / planDays` over `members` as a percentage, rounded down. */
export function getGroupPercentage(members) {
  if (members.length === 0) return 0;
  // A common multiple of the plan lengths keeps the sum an exact integer.
  const scale = 7 * 15 * 32;
  const total = members.reduce(
    (sum, { dayReached, planDays }) => sum + (dayReached * scale) / planDays,
    0,
  );
  return Math.floor((total * 100) / (scale * members.length));
}

/**
 * Adds `planDays`, `dayReached` and `isOwn` to a board's members: the viewer first, then the rest
 * in join order. The viewer's row comes from their `progress`, which includes queued marks.
 */
export function listMemberProgress(members, { userId, progress }, today) {
  function getPlan(member) {
    if (member.userId === userId && progress) {
      const readMarks = progress.marks.filter((mark) => mark.status === 'read');
      return { ...progress, readDates: readMarks.map((mark) => mark.date) };
    }
    const { hizbPlanDays, hizbStartDate, hizbReadDates } = member;
    return { planDays: hizbPlanDays, startDate: hizbStartDate, readDates: hizbReadDates };
  }
  return members
    .map((member) => {
      const plan = getPlan(member);
      const isOwn = member.userId === userId;
      return { ...member, isOwn, planDays: plan.planDays, dayReached: getDayReached(plan, today) };
    })
    .sort((left, right) => right.isOwn - left.isOwn || left.turnOrder - right.turnOrder);
}
