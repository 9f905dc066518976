import manifest from '../../assets/texts/manifest.json';

export const SURA_COUNT = 114;
export const JUZ_COUNT = 30;
export const QURAN_PAGE_COUNT = 604;

const { basmala, suras, juzStarts, pageStarts, sajdaVerses } = manifest.quran;

/** Returns the one-based index of the last entry of `starts` at or before `sura`:`verse`. */
function findRangeNumber(starts, sura, verse) {
  const nextIndex = starts.findIndex(
    ([startSura, startVerse]) => startSura > sura || (startSura === sura && startVerse > verse),
  );
  return nextIndex === -1 ? starts.length : nextIndex;
}

function getVerseRange(starts, rangeNumber) {
  const [sura, verse] = starts[rangeNumber - 1];
  const [nextSura, nextVerse] = starts[rangeNumber] ?? [SURA_COUNT + 1, 1];
  const last =
    nextVerse > 1
      ? { sura: nextSura, verse: nextVerse - 1 }
      : { sura: nextSura - 1, verse: suras[nextSura - 2].verseCount };
  return { first: { sura, verse }, last };
}

export function isValidVerse(sura, verse) {
  return Number.isInteger(verse) && verse >= 1 && verse <= (suras[sura - 1]?.verseCount ?? 0);
}

export function findJuzOfVerse({ sura, verse }) {
  return findRangeNumber(juzStarts, sura, verse);
}

export function findPageOfVerse({ sura, verse }) {
  return findRangeNumber(pageStarts, sura, verse);
}

/** Returns `{ first, last }`, each `{ sura, verse }`, of a Madani page (1–604). */
export function getPageRange(page) {
  return getVerseRange(pageStarts, page);
}

/** Returns `{ first, last, firstPage, lastPage, pageCount }`. Adjacent juz can share a page. */
export function getJuzRange(juz) {
  const { first, last } = getVerseRange(juzStarts, juz);
  const firstPage = findPageOfVerse(first);
  const lastPage = findPageOfVerse(last);
  return { first, last, firstPage, lastPage, pageCount: lastPage - firstPage + 1 };
}

/** Returns `{ arabicName, verseCount, firstPage, lastPage }`. */
export function getSura(sura) {
  const { arabicName, verseCount } = suras[sura - 1];
  return {
    arabicName,
    verseCount,
    firstPage: findPageOfVerse({ sura, verse: 1 }),
    lastPage: findPageOfVerse({ sura, verse: verseCount }),
  };
}

/** Returns the basmala shown above `sura`. Sura 1 has it as verse 1, and sura 9 has none. */
export function getOpeningBasmala(sura) {
  return sura === 1 || sura === 9 ? null : basmala;
}

/** Returns the juz that starts at this verse, or null. */
export function findJuzStartingAt({ sura, verse }) {
  const index = juzStarts.findIndex((start) => start[0] === sura && start[1] === verse);
  return index === -1 ? null : index + 1;
}

export function isSajdaVerse({ sura, verse }) {
  return sajdaVerses.some((sajdaVerse) => sajdaVerse[0] === sura && sajdaVerse[1] === verse);
}
