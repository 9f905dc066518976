import { createHizbSchedule } from './hizbSchedule';
import { createSoloSchedule } from './planSchedule';

const PART_UNITS = { quran: 'juz', cevsen: 'bab' };

const toReaderRoute = ({ reading, source }) => ({ name: 'Reader', params: { reading, source } });

/**
 * Returns the route that a tap on the reminder for `book` opens: today's unread part of a plan,
 * else the user's part of a round, else a missed day, else today's part that is already read
 * (which offers Read ahead), else the Library.
 */
export function selectReminderRoute(book, { plans, groups, hizbProgress }, today) {
  const bookGroups = groups.filter((group) => group.book === book);
  const schedules = [
    ...plans.filter((plan) => plan.book === book).map((plan) => createSoloSchedule(plan, today)),
    ...hizbProgress
      .filter(({ groupId }) => bookGroups.some(({ id }) => id === groupId))
      .map((progress) => createHizbSchedule(progress, today)),
  ];
  const currentDays = schedules.map((schedule) => schedule.currentDay).filter(Boolean);
  const roundParts = bookGroups
    .filter((group) => group.myClaimedIndexes.length > 0)
    .map((group) => ({
      reading: { book, unit: PART_UNITS[book], indexes: group.myClaimedIndexes },
      source: { type: 'round', groupId: group.id },
    }));

  const target =
    currentDays.find((day) => day.status === 'due') ??
    roundParts[0] ??
    schedules.find((schedule) => schedule.missedDays.length > 0)?.missedDays[0] ??
    currentDays[0];
  return target ? toReaderRoute(target) : { name: 'Library' };
}
