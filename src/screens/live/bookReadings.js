import { CLOSING_PRAYER_BAB } from '../../data/cevsenStructure';
import { HIZB_PORTION_COUNT } from '../../data/hizbPortions';
import { JUZ_COUNT } from '../../data/quranStructure';
import { listIndexes } from '../../utils/indexRanges';

/** Each whole book as one reading, so that a listener's pager holds every page of the host. */
export const BOOK_READINGS = {
  quran: { book: 'quran', unit: 'juz', indexes: listIndexes(1, JUZ_COUNT) },
  cevsen: { book: 'cevsen', unit: 'bab', indexes: listIndexes(1, CLOSING_PRAYER_BAB) },
  hizb: { book: 'hizb', unit: 'portion', indexes: listIndexes(1, HIZB_PORTION_COUNT) },
};
