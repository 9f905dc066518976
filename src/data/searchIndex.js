import { listIndexes } from '../utils/indexRanges';
import { foldField } from '../utils/searchText';
import { CLOSING_PRAYER_BAB } from './cevsenStructure';
import { JUZ_COUNT } from './quranStructure';
import { loadUnit } from './textUnits';

let cachedIndex = null;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

function createEntries(book, unit, language) {
  return loadUnit(book, unit).map((asset) => ({
    verseKey: `${book}:${asset.sura ?? unit}:${asset.verse}`,
    arabic: foldField('arabic', asset.arabic),
    translation: foldField('translation', asset.translation[language] ?? ''),
  }));
}

/** Folds one juz per task, so that typing stays responsive. */
async function buildSearchIndex(language) {
  const entries = [];
  for (const juz of listIndexes(1, JUZ_COUNT)) {
    await yieldToEventLoop();
    entries.push(...createEntries('quran', juz, language));
  }
  const babs = listIndexes(1, CLOSING_PRAYER_BAB);
  return entries.concat(babs.flatMap((bab) => createEntries('cevsen', bab, language)));
}

/** Resolves to the folded Qur'an and Cevşen. Only the latest `language` stays in memory. */
export function loadSearchIndex(language) {
  if (cachedIndex?.language !== language) {
    cachedIndex = { language, promise: buildSearchIndex(language) };
  }
  return cachedIndex.promise;
}

/** Returns the keys of the rows with the whole phrase, then of those with all of its words. */
export function searchVerses(searchIndex, { field, phrasePattern, wordPatterns }) {
  const phraseKeys = [];
  const wordKeys = [];
  for (const entry of searchIndex) {
    const text = entry[field];
    if (wordPatterns.every((pattern) => pattern.test(text))) {
      (phrasePattern.test(text) ? phraseKeys : wordKeys).push(entry.verseKey);
    }
  }
  return phraseKeys.concat(wordKeys);
}
