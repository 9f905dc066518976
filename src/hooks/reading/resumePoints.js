import { BAB_COUNT } from '../../data/cevsenStructure';
import { findPageIndex, getReadingForPage, listPageIds, parsePageId } from '../../data/pages';
import { formatRanges, listIndexes } from '../../utils/indexRanges';

/** Identifies a part in `useLastPageStore`: the same juz in two groups is two parts. */
export function getPartIdentity(reading, source) {
  return {
    scopeId: source.groupId ?? source.planId ?? source.type,
    readingKey: `${reading.book}:${reading.unit}:${formatRanges(reading.indexes ?? [])}`,
  };
}

/** Returns the entry with which this phone saved `position`; undefined if another phone did. */
function findSavingEntry(lastPages, { refId, updatedAt }) {
  // The server may lower a timestamp but never raises it.
  return lastPages.find(
    (entry) => entry.pageId === refId && Date.parse(entry.updatedAt) >= Date.parse(updatedAt),
  );
}

/**
 * Returns the page at which `reading` opens: a newer position from another phone, else the page at
 * which this phone left this part, else its first page.
 */
export function selectStartPageId({ reading, source, positions, lastPages }) {
  const pageIds = listPageIds(reading);
  const { scopeId, readingKey } = getPartIdentity(reading, source);
  const entry = lastPages.find(
    (page) => page.scopeId === scopeId && page.readingKey === readingKey,
  );
  const position = positions.find(({ book }) => book === reading.book);
  const isPositionNewer =
    position !== undefined &&
    !findSavingEntry(lastPages, position) &&
    (!entry || Date.parse(position.updatedAt) > Date.parse(entry.updatedAt));

  const candidateIds = [isPositionNewer && position.refId, !entry?.isFinished && entry?.pageId];
  const indexes = candidateIds.filter(Boolean).map((pageId) => findPageIndex(pageIds, pageId));
  return pageIds[indexes.find((index) => index !== -1) ?? 0];
}

function getLibraryReading(pageId) {
  const reading = getReadingForPage(pageId);
  return reading.unit === 'bab' ? { ...reading, indexes: listIndexes(1, BAB_COUNT) } : reading;
}

function resumePosition(position, assignments, lastPages) {
  const scopeId = findSavingEntry(lastPages, position)?.scopeId;
  const candidates = assignments.filter(
    ({ reading }) =>
      reading.book === position.book && findPageIndex(listPageIds(reading), position.refId) !== -1,
  );
  const assignment =
    candidates.find(
      ({ reading, source }) => getPartIdentity(reading, source).scopeId === scopeId,
    ) ?? candidates[0];
  return {
    reading: getLibraryReading(position.refId),
    source: { type: 'library' },
    ...assignment,
    startPageId: position.refId,
  };
}

/**
 * Returns what Home offers to read, or null: `{ reading, source, name?, startPageId? }`.
 * `assignments` are the user's unread parts and plan days, `{ reading, source, name, isDue }`.
 * The newest position wins until its part is marked read; then a due assignment does.
 */
export function selectContinueTarget({ positions, assignments, lastPages }) {
  const isResumable = (position) =>
    parsePageId(position.refId) !== null && !findSavingEntry(lastPages, position)?.isFinished;
  const position = positions.find(isResumable);
  const dueAssignment = assignments.find(({ isDue }) => isDue);
  if (position && (position === positions[0] || !dueAssignment)) {
    return resumePosition(position, assignments, lastPages);
  }
  return dueAssignment ?? null;
}
