import { listIndexes } from './indexRanges';

export const MIN_PLAN_DAYS = 7;
export const MAX_PLAN_DAYS = 60;
export const HIZB_PLAN_LENGTHS = [7, 15, 32];

const UNIT_COUNTS = { juz: 30, page: 604, bab: 100, portion: 32 };

/** Returns the run of `unit`s for `day` of `dayCount`. The longer runs come first. */
function getRun(unit, dayCount, day) {
  const baseLength = Math.floor(UNIT_COUNTS[unit] / dayCount);
  const longRunCount = UNIT_COUNTS[unit] % dayCount;
  const countUnitsThrough = (lastDay) => lastDay * baseLength + Math.min(lastDay, longRunCount);
  return { first: countUnitsThrough(day - 1) + 1, last: countUnitsThrough(day) };
}

function selectUnit(book, dayCount) {
  if (book === 'hizb') return 'portion';
  if (book === 'cevsen') return 'bab';
  return UNIT_COUNTS.juz % dayCount === 0 ? 'juz' : 'page';
}

/** Splits `book` into the segments of a solo plan. `from` and `to` look like "juz:7". */
export function createPlanSegments(book, dayCount) {
  const unit = selectUnit(book, dayCount);
  return listIndexes(1, dayCount).map((day) => {
    const { first, last } = getRun(unit, dayCount, day);
    return { day, from: `${unit}:${first}`, to: `${unit}:${last}` };
  });
}

export function getSegmentReading(book, segment) {
  const [unit, first] = segment.from.split(':');
  const [, last] = segment.to.split(':');
  return { book, unit, indexes: listIndexes(Number(first), Number(last)) };
}

/** Returns the portions for `dayIndex` (1-based) of a Hizb plan of `planDays` days. */
export function getHizbReading(planDays, dayIndex) {
  const { first, last } = getRun('portion', planDays, dayIndex);
  return { book: 'hizb', unit: 'portion', indexes: listIndexes(first, last) };
}

/** Returns the smallest and largest number of units that one day of the plan holds. */
export function getDailyAmount(book, dayCount) {
  const unit = selectUnit(book, dayCount);
  const average = UNIT_COUNTS[unit] / dayCount;
  return { unit, min: Math.floor(average), max: Math.ceil(average) };
}
