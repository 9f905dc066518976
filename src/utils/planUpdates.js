import { findHizbMark, listUnmarkedDays } from './hizbSchedule';

// Each function applies one queued write to cached data as the server will, so that the screens
// show it while offline. Applying a write a second time changes nothing.

export function addPlan(plans, plan) {
  if (plans.some(({ id }) => id === plan.id)) return plans;
  const segments = plan.segments.map((segment) => ({ ...segment, status: 'due' }));
  return [...plans, { ...plan, segments }];
}

export function removePlan(plans, { planId }) {
  return plans.filter(({ id }) => id !== planId);
}

export function applySegmentMark(plans, { planId, day, isRead }) {
  const updateSegment = (segment) =>
    segment.day === day ? { ...segment, status: isRead ? 'read' : 'due' } : segment;
  return plans.map((plan) =>
    plan.id === planId ? { ...plan, segments: plan.segments.map(updateSegment) } : plan,
  );
}

export function applyHizbMark(progressList, { groupId, date, planDays, readAt }) {
  return progressList.map((progress) => {
    const mark = progress.groupId === groupId ? findHizbMark(progress, date) : null;
    if (mark?.planDays !== planDays) return progress;
    const marks = progress.marks.filter((other) => other.date !== date);
    if (readAt) marks.push({ ...mark, status: 'read' });
    else if (date < progress.startDate) marks.push({ ...mark, status: 'missed' });
    return { ...progress, marks };
  });
}

export function applyHizbPlanChange(progressList, { groupId, previousPlan, plan }) {
  return progressList.map((progress) => {
    const hasPreviousPlan =
      progress.groupId === groupId &&
      progress.planDays === previousPlan.planDays &&
      progress.startDate === previousPlan.startDate;
    if (!hasPreviousPlan) return progress;
    const marks = [
      ...progress.marks.filter((mark) => mark.date < plan.startDate),
      ...listUnmarkedDays(progress, plan.startDate),
    ];
    return { ...progress, ...plan, marks };
  });
}
