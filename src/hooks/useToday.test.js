/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildHizbProgress, buildPlan } from '../../dev/testing/planFixtures';
import { createHizbSchedule } from '../utils/hizbSchedule';
import { createSoloSchedule } from '../utils/planSchedule';
import { useToday } from './useToday';

const HOUR_MS = 3_600_000;

function renderAt(timeZone, instant, useValue = useToday) {
  global.setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(instant) });
  return renderHook(useValue).result;
}

function resumeAt(timeZone, instant) {
  global.setTimeZone(timeZone);
  jest.setSystemTime(new Date(instant));
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
}

beforeEach(() => AppState.addEventListener.mockReturnValue({ remove() {} }));
afterEach(() => jest.useRealTimers());

test.each([
  ['23-hour', '2027-03-28T00:00:00+01:00', 23, '2027-03-28', '2027-03-29'],
  ['25-hour', '2027-10-31T00:00:00+02:00', 25, '2027-10-31', '2027-11-01'],
])('changes exactly at the end of the %s day in Amsterdam', (_, start, hours, date, nextDate) => {
  const today = renderAt('Europe/Amsterdam', start);

  act(() => jest.advanceTimersByTime(hours * HOUR_MS - 1));
  expect(today.current).toBe(date);
  act(() => jest.advanceTimersByTime(1));
  expect(today.current).toBe(nextDate);
});

test('updates on return to the foreground', () => {
  const today = renderAt('Europe/Istanbul', '2027-01-10T22:00:00+03:00');

  resumeAt('Europe/Istanbul', '2027-01-13T08:00:00+03:00');

  expect(today.current).toBe('2027-01-13');
});

test('follows a change of the clock while the app is open', () => {
  const today = renderAt('Europe/Istanbul', '2027-01-10T09:00:00+03:00');

  jest.setSystemTime(new Date('2027-01-11T00:05:00+03:00'));
  act(() => jest.advanceTimersByTime(60_000));

  expect(today.current).toBe('2027-01-11');
});

describe.each([
  [
    'solo plan',
    (startDate, today) => createSoloSchedule(buildPlan({ startDate, readDays: [1] }), today),
  ],
  [
    'Hizb plan',
    (startDate, today) =>
      createHizbSchedule(buildHizbProgress({ startDate, readDates: [startDate] }), today),
  ],
])('a %s with day 1 read', (_, createSchedule) => {
  const dueOnDay2 = { missedDays: [], currentDay: { dayNumber: 2, status: 'due' } };
  const renderScheduleAt = (timeZone, instant, startDate) =>
    renderAt(timeZone, instant, () => createSchedule(startDate, useToday()));

  test.each([
    ['2027-03-27', '2027-03-28T23:59:00+02:00'],
    ['2027-03-28', '2027-03-29T00:01:00+02:00'],
    ['2027-10-30', '2027-10-31T23:59:00+01:00'],
    ['2027-10-31', '2027-11-01T00:01:00+01:00'],
  ])('from %s is on day 2 at %s in Amsterdam', (startDate, instant) => {
    const schedule = renderScheduleAt('Europe/Amsterdam', instant, startDate);

    expect(schedule.current).toMatchObject(dueOnDay2);
  });

  test('misses nothing in New York when Istanbul is already on the next day', () => {
    const schedule = renderScheduleAt('Europe/Istanbul', '2027-01-11T14:00:00+03:00', '2027-01-10');

    resumeAt('America/New_York', '2027-01-11T17:30:00-05:00');

    expect(schedule.current).toMatchObject(dueOnDay2);
  });

  test('takes back a missed day when the date moves back in New York', () => {
    const schedule = renderScheduleAt('Europe/Istanbul', '2027-01-12T01:00:00+03:00', '2027-01-10');
    expect(schedule.current.missedDays).toHaveLength(1);

    resumeAt('America/New_York', '2027-01-11T17:05:00-05:00');

    expect(schedule.current).toMatchObject(dueOnDay2);
  });

  test('misses nothing on the overnight flight back to Istanbul', () => {
    const schedule = renderScheduleAt(
      'America/New_York',
      '2027-01-10T23:30:00-05:00',
      '2027-01-10',
    );

    resumeAt('Europe/Istanbul', '2027-01-11T17:00:00+03:00');

    expect(schedule.current).toMatchObject(dueOnDay2);
  });
});
