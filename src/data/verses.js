import { CLOSING_PRAYER_BAB } from './cevsenStructure';
import { HIZB_PORTION_COUNT } from './hizbPortions';
import { getBabPageId, getQuranPageId, listPageIds } from './pageIds';
import { loadPage } from './pages';
import { findJuzOfVerse, findPageOfVerse, isValidVerse } from './quranStructure';

const VERSE_KEY = /^(quran|cevsen|hizb):([1-9]\d*):([1-9]\d*)$/;

const MAX_INDEXES = { cevsen: CLOSING_PRAYER_BAB, hizb: HIZB_PORTION_COUNT };

/** Returns `{ book, index, number }`, where `index` is the sura, bab or portion; null if invalid. */
export function parseVerseKey(verseKey) {
  const match = VERSE_KEY.exec(verseKey);
  if (!match) return null;
  const [book, index, number] = [match[1], Number(match[2]), Number(match[3])];
  const isValid = book === 'quran' ? isValidVerse(index, number) : index <= MAX_INDEXES[book];
  return isValid ? { book, index, number } : null;
}

const findRow = (pageId, verseKey) => loadPage(pageId).rows.find(({ key }) => key === verseKey);

/** Returns the id of the page that shows `verseKey` in the key's own book, or null. */
export function findVersePageId(verseKey) {
  const location = parseVerseKey(verseKey);
  if (!location) return null;
  const { book, index, number } = location;
  if (book === 'cevsen') return getBabPageId(index);
  if (book === 'quran') {
    const verse = { sura: index, verse: number };
    return getQuranPageId(findPageOfVerse(verse), findJuzOfVerse(verse));
  }
  const pageIds = listPageIds({ book, unit: 'portion', indexes: [index] });
  return pageIds.find((pageId) => findRow(pageId, verseKey)) ?? null;
}

/** Returns the row for `verseKey`, as in `loadPage`, or null if the build lacks it. */
export function loadVerse(verseKey) {
  const pageId = findVersePageId(verseKey);
  return (pageId && findRow(pageId, verseKey)) ?? null;
}
