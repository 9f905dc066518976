import { applyHizbMark } from '../../src/utils/planUpdates';
import { createPlanSegments } from '../../src/utils/planSegments';

export const READ_AT = '2027-01-10T17:00:00.000Z';

export function buildPlan({ book = 'quran', days = 30, startDate, readDays = [] }) {
  const segments = createPlanSegments(book, days).map((segment) => ({
    ...segment,
    status: readDays.includes(segment.day) ? 'read' : 'due',
  }));
  return { id: 'plan-1', book, days, startDate, segments };
}

export function buildHizbProgress({ planDays = 7, startDate, readDates = [] }) {
  const groupId = 'group-1';
  const [progress] = readDates.reduce(
    (progressList, date) =>
      applyHizbMark(progressList, { groupId, date, planDays, readAt: READ_AT }),
    [{ groupId, planDays, startDate, marks: [] }],
  );
  return progress;
}
