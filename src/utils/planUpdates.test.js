import { buildHizbProgress, buildPlan, READ_AT } from '../../dev/testing/planFixtures';
import { createHizbSchedule } from './hizbSchedule';
import { addPlan, applyHizbMark, applyHizbPlanChange, applySegmentMark } from './planUpdates';

test('adding a plan again keeps its marks', () => {
  const plans = [buildPlan({ startDate: '2027-01-10', readDays: [1] })];

  expect(addPlan(plans, buildPlan({ startDate: '2027-01-10' }))).toEqual(plans);
});

test('a mark does not recreate a deleted plan', () => {
  expect(applySegmentMark([], { planId: 'plan-1', day: 1, isRead: true })).toEqual([]);
});

describe('after a change from 7 to 32 days on the third day', () => {
  const today = '2027-01-12';
  const change = {
    groupId: 'group-1',
    previousPlan: { planDays: 7, startDate: '2027-01-10' },
    plan: { planDays: 32, startDate: today },
  };
  const changedList = applyHizbPlanChange(
    [buildHizbProgress({ ...change.previousPlan, readDates: ['2027-01-10', today] })],
    change,
  );
  const markDay = (progressList, date, isRead) =>
    applyHizbMark(progressList, {
      groupId: 'group-1',
      date,
      planDays: 7,
      readAt: isRead ? READ_AT : null,
    });

  test('the missed day keeps the portions of the previous plan', () => {
    expect(createHizbSchedule(changedList[0], today).missedDays).toMatchObject([
      { date: '2027-01-11', reading: { indexes: [6, 7, 8, 9, 10] } },
    ]);
  });

  test('day 1 of the new plan is due today', () => {
    expect(createHizbSchedule(changedList[0], today).currentDay).toMatchObject({
      status: 'due',
      reading: { indexes: [1] },
    });
  });

  test('undoing a mark on the missed day lists it again', () => {
    const [progress] = markDay(markDay(changedList, '2027-01-11', true), '2027-01-11', false);

    expect(createHizbSchedule(progress, today).missedDays).toHaveLength(1);
  });

  test('a mark made under the previous plan does not count for the new one', () => {
    expect(markDay(changedList, today, true)).toEqual(changedList);
  });

  test('applying the change again changes nothing', () => {
    expect(applyHizbPlanChange(changedList, change)).toEqual(changedList);
  });
});
