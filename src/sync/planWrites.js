import { randomUUID } from 'expo-crypto';

import { listIndexes } from '../utils/indexRanges';
import { createPlanSegments, getSegmentReading } from '../utils/planSegments';

export function getMarkKey({ source, planDays }) {
  if (source.type === 'plan') return `planMark:${source.planId}:${source.day}`;
  return `hizbMark:${source.groupId}:${source.date}:${planDays}`;
}

/** The first argument is a PlanDay, of which a solo plan needs only `source` and `reading`. */
export function buildMarkWrite({ source, reading, planDays }, isRead) {
  const key = getMarkKey({ source, planDays });
  if (source.type === 'plan') {
    const { planId, day } = source;
    const payload = { planId, day, isRead, reading };
    return { kind: 'planMark', key, payload };
  }
  const { groupId, date } = source;
  const readAt = isRead ? new Date().toISOString() : null;
  const payload = { groupId, date, planDays, readAt, reading };
  return { kind: 'hizbMark', key, payload };
}

/** Lists the writes that create a plan whose first `readDayCount` days are already read. */
export function buildPlanCreateWrites({ id, book, days, startDate, readDayCount = 0 }) {
  const segments = createPlanSegments(book, days);
  const markWrites = listIndexes(1, readDayCount).map((day) => {
    const source = { type: 'plan', planId: id, day };
    return buildMarkWrite({ source, reading: getSegmentReading(book, segments[day - 1]) }, true);
  });
  const payload = { id, book, days, startDate, segments };
  return [{ kind: 'planCreate', key: `planCreate:${id}`, payload }, ...markWrites];
}

export function buildPlanDeleteWrite(planId) {
  return { kind: 'planDelete', key: `planDelete:${planId}`, payload: { planId } };
}

export function buildHizbPlanChangeWrite({ groupId, planDays, startDate }, plan) {
  const payload = { groupId, previousPlan: { planDays, startDate }, plan };
  // Each change builds on the one before it, so none may replace another in the queue.
  return { kind: 'hizbPlanChange', key: `hizbPlanChange:${randomUUID()}`, payload };
}
