import { buildPlan } from '../../dev/testing/planFixtures';
import { createSoloSchedule, selectDayToRead } from './planSchedule';

const createSchedule = (today, readDays) =>
  createSoloSchedule(buildPlan({ days: 10, startDate: '2027-01-10', readDays }), today);
const listNumbers = (days) => days.map((day) => day.dayNumber);

test('an unread earlier day is missed and does not block today', () => {
  const schedule = createSchedule('2027-01-12', [2]);

  expect(listNumbers(schedule.missedDays)).toEqual([1]);
  expect(schedule.currentDay).toMatchObject({ dayNumber: 3, status: 'due' });
});

test('a plan that starts in the future has nothing due or missed', () => {
  expect(createSchedule('2027-01-01')).toMatchObject({
    currentDay: null,
    missedDays: [],
    nextDay: { dayNumber: 1 },
  });
});

test('read ahead offers the next unread segment on its original date', () => {
  expect(createSchedule('2027-01-10', [1, 2]).nextDay).toMatchObject({
    dayNumber: 3,
    date: '2027-01-12',
    reading: { book: 'quran', unit: 'juz', indexes: [7, 8, 9] },
  });
});

test('missed days stay listed two years after the last day', () => {
  const schedule = createSchedule('2029-01-20', [1, 2, 3, 4, 5, 6, 7, 8]);

  expect(listNumbers(schedule.missedDays)).toEqual([9, 10]);
});

test('a plan is complete once every segment is read, also ahead of time', () => {
  expect(createSchedule('2027-01-11', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).isComplete).toBe(true);
});

test.each([
  ['today before a missed day', [], 2],
  ['the next day once today is read', [2], 3],
  ['a missed day when no later day is unread', [2, 3, 4, 5, 6, 7, 8, 9, 10], 1],
])('selectDayToRead returns %s', (_, readDays, expectedDay) => {
  expect(selectDayToRead(createSchedule('2027-01-11', readDays)).dayNumber).toBe(expectedDay);
});
