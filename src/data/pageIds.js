import { listIndexes } from '../utils/indexRanges';
import { CLOSING_PRAYER_BAB } from './cevsenStructure';
import { getPortionPages, HIZB_PORTION_COUNT } from './hizbPortions';
import { findJuzOfVerse, getJuzRange, getPageRange, JUZ_COUNT } from './quranStructure';

const QURAN_PAGE_ID = /^quran:juz([1-9]\d*):p([1-9]\d*)$/;
const CEVSEN_PAGE_ID = /^cevsen:bab([1-9]\d*)$/;
const HIZB_PAGE_ID = /^hizb:portion([1-9]\d*):p([1-9]\d*)$/;

// Suras 112–114, sura 1 and 2:1–5 fill exactly these Madani pages.
const QURAN_CLOSING_PAGES = [604, 1, 2];

/** A page that two juz share has an id in each. `juz` defaults to that of its first verse. */
export function getQuranPageId(madaniPage, juz = findJuzOfVerse(getPageRange(madaniPage).first)) {
  return `quran:juz${juz}:p${madaniPage - getJuzRange(juz).firstPage + 1}`;
}

export const getBabPageId = (bab) => `cevsen:bab${bab}`;

export const getHizbPageId = (portion, pageNumber) => `hizb:portion${portion}:p${pageNumber}`;

function listJuzPageIds(juzNumbers) {
  return juzNumbers.flatMap((juz) => {
    const { firstPage, lastPage } = getJuzRange(juz);
    const isFirstPageListed =
      juzNumbers.includes(juz - 1) && getJuzRange(juz - 1).lastPage === firstPage;
    const pages = listIndexes(isFirstPageListed ? firstPage + 1 : firstPage, lastPage);
    return pages.map((page) => getQuranPageId(page, juz));
  });
}

function listPortionPageIds(portion) {
  return getPortionPages(portion).map((_, index) => getHizbPageId(portion, index + 1));
}

/** Returns the page ids of `reading` in ascending order, each page once. Loads no text. */
export function listPageIds({ book, unit, indexes = [] }) {
  const sortedIndexes = [...new Set(indexes)].sort((left, right) => left - right);
  switch (unit) {
    case 'juz':
      return listJuzPageIds(sortedIndexes);
    case 'page':
      return sortedIndexes.map((page) => getQuranPageId(page));
    case 'bab':
      return sortedIndexes.map(getBabPageId);
    case 'portion':
      return sortedIndexes.flatMap(listPortionPageIds);
    case 'closing':
      return book === 'quran'
        ? QURAN_CLOSING_PAGES.map((page) => getQuranPageId(page))
        : [getBabPageId(CLOSING_PRAYER_BAB)];
    default:
      throw new Error(`Unknown reading unit: ${unit}`);
  }
}

const matchNumbers = (pattern, pageId) => pattern.exec(pageId)?.slice(1).map(Number) ?? [];

function parseQuranPageId(pageId) {
  const [index, pageNumber] = matchNumbers(QURAN_PAGE_ID, pageId);
  if (!index || index > JUZ_COUNT) return null;
  const { firstPage, pageCount } = getJuzRange(index);
  if (pageNumber > pageCount) return null;
  const madaniPage = firstPage + pageNumber - 1;
  return { book: 'quran', unit: 'juz', index, pageNumber, pageCount, madaniPage };
}

function parseCevsenPageId(pageId) {
  const [index] = matchNumbers(CEVSEN_PAGE_ID, pageId);
  if (!index || index > CLOSING_PRAYER_BAB) return null;
  const unit = index === CLOSING_PRAYER_BAB ? 'closing' : 'bab';
  return { book: 'cevsen', unit, index, pageNumber: 1, pageCount: 1, madaniPage: null };
}

function parseHizbPageId(pageId) {
  const [index, pageNumber] = matchNumbers(HIZB_PAGE_ID, pageId);
  if (!index || index > HIZB_PORTION_COUNT) return null;
  const pageCount = getPortionPages(index).length;
  if (pageNumber > pageCount) return null;
  return { book: 'hizb', unit: 'portion', index, pageNumber, pageCount, madaniPage: null };
}

/**
 * Returns `{ book, unit, index, pageNumber, pageCount, madaniPage }`, or null if `pageId` names no
 * page. `index` is the juz, bab or portion; `pageNumber` and `pageCount` count within it.
 */
export function parsePageId(pageId) {
  return parseQuranPageId(pageId) ?? parseCevsenPageId(pageId) ?? parseHizbPageId(pageId);
}

/** Returns the juz, bab, portion or closing prayer that holds `pageId`, or null if it is invalid. */
export function getReadingForPage(pageId) {
  const location = parsePageId(pageId);
  if (!location) return null;
  const { book, unit, index } = location;
  return { book, unit, indexes: unit === 'closing' ? [] : [index] };
}

/** Like `pageIds.indexOf(pageId)`, but also matches the other id of a page that two juz share. */
export function findPageIndex(pageIds, pageId) {
  const exactIndex = pageIds.indexOf(pageId);
  const madaniPage = parsePageId(pageId)?.madaniPage;
  if (exactIndex !== -1 || !madaniPage) return exactIndex;
  return pageIds.findIndex((candidate) => parsePageId(candidate)?.madaniPage === madaniPage);
}
