import { buildHizbProgress } from '../../dev/testing/planFixtures';
import { createHizbSchedule, getDayReached, getGroupPercentage } from './hizbSchedule';

const startDate = '2027-01-10';
const createSchedule = (today, readDates) =>
  createHizbSchedule(buildHizbProgress({ startDate, readDates }), today);

test('after midnight an unread day 1 is missed and day 2 is due', () => {
  const schedule = createSchedule('2027-01-11');

  expect(schedule.missedDays).toMatchObject([{ dayNumber: 1, date: startDate }]);
  expect(schedule.currentDay).toMatchObject({ dayNumber: 2, status: 'due' });
});

test('the plan starts again after its last day', () => {
  expect(createSchedule('2027-01-17')).toMatchObject({
    cycleNumber: 2,
    currentDay: { dayNumber: 1, reading: { indexes: [1, 2, 3, 4, 5] } },
  });
});

test('missed days of earlier cycles stay listed', () => {
  expect(createSchedule('2029-01-09', ['2027-01-11']).missedDays).toHaveLength(729);
});

test('read ahead continues into the next cycle', () => {
  const schedule = createSchedule('2027-01-15', ['2027-01-15', '2027-01-16']);

  expect(schedule.nextDay).toMatchObject({ date: '2027-01-17', dayNumber: 1 });
});

test('a plan that starts in the future has nothing due or missed', () => {
  expect(createSchedule('2027-01-01')).toMatchObject({
    currentDay: null,
    missedDays: [],
    nextDay: { date: startDate },
  });
});

test.each([
  ['0 with no marks', '2027-01-12', [], 0],
  ['the latest day read, despite a gap', '2027-01-12', ['2027-01-10', '2027-01-12'], 3],
  ['a day read ahead', '2027-01-10', ['2027-01-10', '2027-01-11'], 2],
  ['0 when the marks are in an earlier cycle', '2027-01-17', ['2027-01-16'], 0],
  ['not a day of the next cycle', '2027-01-16', ['2027-01-16', '2027-01-17'], 7],
])('the day reached is %s', (_, today, readDates, expectedDay) => {
  expect(getDayReached({ planDays: 7, startDate, readDates }, today)).toBe(expectedDay);
});

test('the group percentage is the mean over plans of different lengths', () => {
  const members = [
    { dayReached: 7, planDays: 7 },
    { dayReached: 3, planDays: 15 },
    { dayReached: 0, planDays: 32 },
  ];

  expect(getGroupPercentage(members)).toBe(40);
});

test('the group percentage rounds down', () => {
  const members = [
    ...Array(20).fill({ dayReached: 7, planDays: 7 }),
    { dayReached: 31, planDays: 32 },
  ];

  expect(getGroupPercentage(members)).toBe(99);
});
