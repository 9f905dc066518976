import { BAB_COUNT, CLOSING_PRAYER_BAB } from '../../data/cevsenStructure';
import { getBabPageId, getQuranPageId, getReadingForPage } from '../../data/pageIds';
import { getSura, QURAN_PAGE_COUNT } from '../../data/quranStructure';
import { findVersePageId } from '../../data/verses';
import { listIndexes } from '../../utils/indexRanges';

/** Returns Reader params that show `verseKey` without moving the saved position. */
export function createLookupParams(verseKey, pageId = findVersePageId(verseKey)) {
  return {
    reading: getReadingForPage(pageId),
    source: { type: 'lookup' },
    startPageId: pageId,
    verseKey,
  };
}

function getStart({ unit, index }) {
  switch (unit) {
    case 'sura': {
      const { firstPage, lastPage } = getSura(index);
      return {
        reading: { book: 'quran', unit: 'page', indexes: listIndexes(firstPage, lastPage) },
        startPageId: getQuranPageId(firstPage),
        verseKey: `quran:${index}:1`,
      };
    }
    case 'page':
      return {
        reading: { book: 'quran', unit, indexes: listIndexes(1, QURAN_PAGE_COUNT) },
        startPageId: getQuranPageId(index),
      };
    case 'bab':
      if (index === CLOSING_PRAYER_BAB) return { reading: getReadingForPage(getBabPageId(index)) };
      return {
        reading: { book: 'cevsen', unit, indexes: listIndexes(1, BAB_COUNT) },
        startPageId: getBabPageId(index),
      };
    default:
      return { reading: { book: unit === 'juz' ? 'quran' : 'hizb', unit, indexes: [index] } };
  }
}

/** Returns Reader params for a destination of `findDestinations`. */
export function createDestinationParams(destination, sourceType) {
  if (destination.unit === 'verse') {
    return createLookupParams(`quran:${destination.index}:${destination.verse}`);
  }
  return { ...getStart(destination), source: { type: sourceType } };
}
