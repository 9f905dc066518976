import { formatTimestampRange } from './formatCalendarDate';

test.each([
  ['en', '2027-01-10T08:00', '10 January 2027'],
  ['en', '2027-01-03T08:00', '3 – 10 January 2027'],
  ['tr', '2026-12-28T08:00', '28 Aralık 2026 – 10 Ocak 2027'],
  ['nl', '2026-01-10T08:00', '10 januari 2026 – 10 januari 2027'],
])('formats a range in %s from %s', (language, firstTimestamp, expected) => {
  expect(formatTimestampRange(language, firstTimestamp, '2027-01-10T20:00')).toBe(expected);
});

test('names both months of a range within one year', () => {
  expect(formatTimestampRange('en', '2027-01-28T08:00', '2027-02-03T08:00')).toBe(
    '28 January – 3 February 2027',
  );
});
