import manifest from '../../assets/texts/manifest.json';
import portionTable from '../../texts/hizbPortions.json';
import { listIndexes } from '../utils/indexRanges';

export const HIZB_PORTION_COUNT = 32;

/**
 * Returns the passages of `portion` in reading order. Each is `{ sura, verses?: [first, last] }`,
 * `{ babs: [first, last] }` or `{ section, startsAt?, repeatTargets? }`.
 */
export function getPortionPassages(portion) {
  return portionTable[portion];
}

/** Returns `{ sura?, bab?, section?, rowCount }` per page. `rowCount` is 0 without text. */
export function getPortionPages(portion) {
  return manifest.hizbPages[portion];
}

/** Returns whether any page of `portion` has to be read from a printed copy in this build. */
export function needsPrintedCopy(portion) {
  return getPortionPages(portion).some(({ rowCount }) => rowCount === 0);
}

export function listPrintedCopyPortions() {
  return listIndexes(1, HIZB_PORTION_COUNT).filter(needsPrintedCopy);
}

/**
 * Returns the part of `section` that `portion` covers. `startsAt` and `endsBefore` are `{ words }`
 * or `{ sura }`, and null at the section's own start or end.
 */
export function getSectionRange(portion, section) {
  const findPassage = (index) => portionTable[index]?.find((entry) => entry.section === section);
  const { startsAt = null, repeatTargets = [] } = findPassage(portion);
  return { startsAt, endsBefore: findPassage(portion + 1)?.startsAt ?? null, repeatTargets };
}
