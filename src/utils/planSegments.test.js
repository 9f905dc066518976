import { listIndexes } from './indexRanges';
import {
  createPlanSegments,
  getDailyAmount,
  getHizbReading,
  getSegmentReading,
  HIZB_PLAN_LENGTHS,
} from './planSegments';

const ALL_LENGTHS = listIndexes(7, 60);
const WHOLE_JUZ_LENGTHS = [10, 15, 30];

const listReadings = (book, dayCount) =>
  createPlanSegments(book, dayCount).map((segment) => getSegmentReading(book, segment));

describe.each([
  ['quran', 'juz', 30, WHOLE_JUZ_LENGTHS],
  ['quran', 'page', 604, ALL_LENGTHS.filter((length) => !WHOLE_JUZ_LENGTHS.includes(length))],
  ['cevsen', 'bab', 100, ALL_LENGTHS],
])('%s by %s', (book, unit, unitCount, lengths) => {
  test.each(lengths)('%d days hold every unit once, in order', (dayCount) => {
    const readings = listReadings(book, dayCount);

    expect(readings.map((reading) => reading.unit)).toEqual(Array(dayCount).fill(unit));
    expect(readings.flatMap((reading) => reading.indexes)).toEqual(listIndexes(1, unitCount));
  });

  test.each(lengths)('%d days differ by one unit at most, as the summary states', (dayCount) => {
    const runLengths = listReadings(book, dayCount).map((reading) => reading.indexes.length);
    const [min, max] = [Math.min(...runLengths), Math.max(...runLengths)];

    expect(max - min).toBeLessThanOrEqual(1);
    expect(getDailyAmount(book, dayCount)).toEqual({ unit, min, max });
  });
});

test.each(HIZB_PLAN_LENGTHS)('a %d-day Hizb plan holds every portion once, in order', (days) => {
  const portions = listIndexes(1, days).flatMap((day) => getHizbReading(days, day).indexes);

  expect(portions).toEqual(listIndexes(1, 32));
});

test('a 7-day Hizb plan puts the longer runs first', () => {
  const runLengths = listIndexes(1, 7).map((day) => getHizbReading(7, day).indexes.length);

  expect(runLengths).toEqual([5, 5, 5, 5, 4, 4, 4]);
});
