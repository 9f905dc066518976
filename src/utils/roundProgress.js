const UNIT_BY_BOOK = { quran: 'juz', cevsen: 'bab' };

/** Rounds down, so that 100 means complete. */
export function getPercentage(readCount, partCount) {
  return Math.floor((100 * readCount) / partCount);
}

export function countPartsByState(parts) {
  const counts = { read: 0, claimed: 0, open: 0 };
  for (const part of parts) counts[part.state] += 1;
  return counts;
}

/** Returns the reading that covers the parts with `indexes` in a round of `book`. */
export function getPartsReading(book, indexes) {
  return { book, unit: UNIT_BY_BOOK[book], indexes };
}

export function listClaimedParts(parts, userId) {
  return parts.filter((part) => part.state === 'claimed' && part.claimedBy === userId);
}

/** Only the first round of a mode that assigns parts can be split again. */
export function canRedistribute({ group, round }) {
  return ['equal', 'turn'].includes(group.mode) && round.number === 1 && round.status === 'active';
}
