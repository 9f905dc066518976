import { CLOSING_PRAYER_BAB } from '../data/cevsenStructure';
import { getPortionPages, getPortionPassages } from '../data/hizbPortions';
import { parsePageId } from '../data/pageIds';
import { getJuzRange, getPageRange } from '../data/quranStructure';
import { parseVerseKey } from '../data/verses';
import { formatRanges, groupIntoRanges, listIndexes } from '../utils/indexRanges';

const MAX_TITLE_RANGE_COUNT = 4;

const joinDetails = (details) => details.filter(Boolean).join(' · ');
const joinUniqueNames = (names) => [...new Set(names)].join(', ');

export const getBookName = (t, book) => t(`books:names.${book}`);

export const getSuraName = (t, sura) => t(`books:suras.${sura}`);

function formatVerse(t, { sura, verse }) {
  return `${getSuraName(t, sura)} ${verse}`;
}

function formatVerseRange(t, first, last) {
  if (first.sura === last.sura) {
    const verses = formatRanges(listIndexes(first.verse, last.verse));
    return `${getSuraName(t, first.sura)} ${verses}`;
  }
  return `${formatVerse(t, first)} – ${formatVerse(t, last)}`;
}

function formatUnits(t, unit, indexes) {
  const ranges = formatRanges(indexes, MAX_TITLE_RANGE_COUNT);
  return t(`books:titles.${unit}`, { count: indexes.length, ranges });
}

/** Returns "Bab 12", or the name of the closing prayer. */
export function getBabTitle(t, bab) {
  return bab === CLOSING_PRAYER_BAB ? t('books:closing.cevsen') : formatUnits(t, 'bab', [bab]);
}

function describeJuzRun(t, { first, last }) {
  const [firstJuz, lastJuz] = [getJuzRange(first), getJuzRange(last)];
  return joinDetails([
    formatVerseRange(t, firstJuz.first, lastJuz.last),
    t('books:pageRange', { first: firstJuz.firstPage, last: lastJuz.lastPage }),
  ]);
}

function getPassageName(t, { sura, verses, babs, section }) {
  if (section) return t(`books:sections.${section}`);
  if (babs) return getBookName(t, 'cevsen');
  return verses ? `${getSuraName(t, sura)} ${verses.join('–')}` : getSuraName(t, sura);
}

function describePortions(t, portions) {
  const passages = [...portions].sort((left, right) => left - right).flatMap(getPortionPassages);
  const babs = passages
    .flatMap((passage) => (passage.babs ? listIndexes(...passage.babs) : []))
    .filter((bab) => bab !== CLOSING_PRAYER_BAB);
  return joinUniqueNames(
    passages.map((passage) => {
      const name = getPassageName(t, passage);
      return passage.babs ? `${name} ${formatRanges(babs)}` : name;
    }),
  );
}

function getReadingDetail(t, { book, unit, indexes }) {
  if (unit === 'portion') return describePortions(t, indexes);
  const runs = groupIntoRanges(indexes);
  const countLabel = t(`books:counts.${unit}`, { count: indexes.length });
  if (unit === 'bab' || runs.length !== 1) {
    return joinDetails([getBookName(t, book), indexes.length > 1 && countLabel]);
  }
  const [run] = runs;
  if (unit === 'juz') return describeJuzRun(t, run);
  return formatVerseRange(t, getPageRange(run.first).first, getPageRange(run.last).last);
}

/** Returns e.g. `{ title: 'Juz 7', detail: "Al-Ma'idah 82 – Al-An'am 110 · pages 121–141" }`. */
export function describeReading(t, reading) {
  const { book, unit, indexes } = reading;
  if (unit === 'closing') {
    const detail = book === 'quran' ? t('books:closing.quranDetail') : getBookName(t, book);
    return { title: t(`books:closing.${book}`), detail };
  }
  return { title: formatUnits(t, unit, indexes), detail: getReadingDetail(t, reading) };
}

function getHizbPageDetail(t, portion, pageNumber) {
  const page = getPortionPages(portion)[pageNumber - 1];
  if (page.bab) return joinDetails([getBookName(t, 'cevsen'), getBabTitle(t, page.bab)]);
  if (page.sura || page.section) return getPassageName(t, page);
  const sections = getPortionPassages(portion).filter((passage) => passage.section);
  return joinUniqueNames(sections.map((passage) => getPassageName(t, passage)));
}

function getMadaniPageDetail(t, madaniPage) {
  const { first, last } = getPageRange(madaniPage);
  const names = [first.sura, last.sura].map((sura) => getSuraName(t, sura));
  return last.sura - first.sura > 1 ? names.join(' – ') : joinUniqueNames(names);
}

/** Returns e.g. `{ title: 'Juz 7 · page 3 of 21', detail: "Al-Ma'idah" }`; null if invalid. */
export function describePage(t, pageId) {
  const location = parsePageId(pageId);
  if (!location) return null;
  const { book, unit, index, pageNumber, pageCount, madaniPage } = location;
  if (book === 'cevsen') return { title: getBabTitle(t, index), detail: getBookName(t, book) };
  const progress = pageCount > 1 && t('books:pageProgress', { pageNumber, pageCount });
  return {
    title: joinDetails([formatUnits(t, unit, [index]), progress]),
    detail: madaniPage
      ? getMadaniPageDetail(t, madaniPage)
      : getHizbPageDetail(t, index, pageNumber),
  };
}

/** Returns e.g. "Al-Baqarah 255" or "Bab 12 · line 3"; null if `verseKey` is invalid. */
export function describeVerse(t, verseKey) {
  const location = parseVerseKey(verseKey);
  if (!location) return null;
  const { book, index, number } = location;
  if (book === 'quran') return formatVerse(t, { sura: index, verse: number });
  const unitTitle = book === 'cevsen' ? getBabTitle(t, index) : formatUnits(t, 'portion', [index]);
  return joinDetails([unitTitle, t('books:line', { number })]);
}

function describeBoundary(t, edge, boundary) {
  if (!boundary) return t(`books:boundaries.${edge}`);
  return boundary.sura
    ? t(`books:boundaries.${edge}Sura`, { name: getSuraName(t, boundary.sura) })
    : t(`books:boundaries.${edge}Words`, { words: boundary.words });
}

/** Returns `{ title, start, end }` for a page's `printedCopy`: its name and where to start and stop. */
export function describePrintedCopy(t, { section, bab, startsAt, endsBefore }) {
  return {
    title: section
      ? getPassageName(t, { section })
      : joinDetails([getBookName(t, 'cevsen'), getBabTitle(t, bab)]),
    start: describeBoundary(t, 'start', startsAt),
    end: describeBoundary(t, 'end', endsBefore),
  };
}
