import { listIndexes } from '../utils/indexRanges';
import { getPortionPages, getSectionRange } from './hizbPortions';
import { parsePageId } from './pageIds';
import {
  findJuzOfVerse,
  findJuzStartingAt,
  getOpeningBasmala,
  getPageRange,
  getSura,
  isSajdaVerse,
} from './quranStructure';
import { loadUnit } from './textUnits';

export { findPageIndex, getReadingForPage, listPageIds, parsePageId } from './pageIds';

/**
 * @typedef {{ tr: ?string, en: ?string, nl: ?string }} LocalizedText Null where the build has none.
 *
 * @typedef {object} Row A verse or an invocation.
 * @property {string} key `quran:2:255`, `cevsen:12:3` or `hizb:19:1`; the same in every book.
 * @property {'quran'|'prayer'} script Selects the font.
 * @property {?number} sura
 * @property {number} number The verse number, or the one-based row in its bab or portion.
 * @property {string} arabic Has no verse marker. A sajda verse ends in U+06E9.
 * @property {LocalizedText} translation
 * @property {LocalizedText} meaning All rows of a bab have the bab's meaning.
 * @property {?number} repeat
 * @property {?{ sura: number, arabicName: string, basmala: ?string }} suraStart A banner precedes
 *   the row: at verse 1, and with no basmala where a Hizb passage starts inside a sura.
 * @property {?number} juzStart The juz that starts at this row; null in the Hizb.
 * @property {boolean} isSajda
 * @property {boolean} isRefrain
 *
 * @typedef {object} PrintedCopy Text that the build lacks; `describePrintedCopy` words it.
 * @property {string} key A passage id for its counter.
 * @property {?string} section A Hizb section, or null when `bab` is set.
 * @property {?number} bab
 * @property {?({ words: string }|{ sura: number })} startsAt
 * @property {?({ words: string }|{ sura: number })} endsBefore
 * @property {number[]} repeatTargets Empty, one target, or alternatives to choose from.
 *
 * @typedef {object} Page
 * @property {string} id
 * @property {'quran'|'cevsen'|'hizb'} book
 * @property {?number} madaniPage Set in the Qur'an only.
 * @property {?number} bab Set for a bab in the Cevşen or the Hizb; 101 is the closing prayer.
 * @property {Row[]} rows All have one `script`. Empty exactly when `printedCopy` is set.
 * @property {?PrintedCopy} printedCopy
 */

const NO_MEANING = { tr: null, en: null, nl: null };

function createRow(asset, properties) {
  return {
    script: 'prayer',
    sura: null,
    number: asset.verse,
    arabic: asset.arabic,
    translation: asset.translation,
    meaning: asset.meaning ?? NO_MEANING,
    repeat: asset.repeat ?? null,
    suraStart: null,
    juzStart: null,
    isSajda: false,
    isRefrain: asset.isRefrain ?? false,
    ...properties,
  };
}

function createSuraStart({ sura, verse }) {
  const basmala = verse === 1 ? getOpeningBasmala(sura) : null;
  return { sura, arabicName: getSura(sura).arabicName, basmala };
}

function createVerseRow(asset, startsPassage) {
  return createRow(asset, {
    key: `quran:${asset.sura}:${asset.verse}`,
    script: 'quran',
    sura: asset.sura,
    suraStart: asset.verse === 1 || startsPassage ? createSuraStart(asset) : null,
    juzStart: asset.book === 'quran' ? findJuzStartingAt(asset) : null,
    isSajda: isSajdaVerse(asset),
  });
}

function createBabContent(bab, assets) {
  if (assets.length === 0) {
    const range = { startsAt: null, endsBefore: null, repeatTargets: [] };
    return { bab, printedCopy: { key: `cevsen:${bab}`, section: null, bab, ...range } };
  }
  const { meaning } = assets[0];
  const rows = assets.map((asset) =>
    createRow(asset, { key: `cevsen:${bab}:${asset.verse}`, meaning }),
  );
  return { bab, rows };
}

function loadQuranContent({ madaniPage }) {
  const { first, last } = getPageRange(madaniPage);
  const rows = listIndexes(findJuzOfVerse(first), findJuzOfVerse(last))
    .flatMap((juz) => loadUnit('quran', juz).filter(({ page }) => page === madaniPage))
    .map((asset) => createVerseRow(asset, false));
  return { rows };
}

function loadCevsenContent({ index: bab }) {
  return createBabContent(bab, loadUnit('cevsen', bab));
}

function loadHizbContent({ index: portion, pageNumber }) {
  const pages = getPortionPages(portion);
  const { sura, bab, section, rowCount } = pages[pageNumber - 1];
  if (section) {
    const key = `hizb:${portion}:${section}`;
    return { printedCopy: { key, section, bab: null, ...getSectionRange(portion, section) } };
  }

  const previousPages = pages.slice(0, pageNumber - 1);
  const firstRowIndex = previousPages.reduce((sum, page) => sum + page.rowCount, 0);
  const assets = loadUnit('hizb', portion).slice(firstRowIndex, firstRowIndex + rowCount);
  if (bab) return createBabContent(bab, assets);
  if (sura) {
    const startsPassage = pages[pageNumber - 2]?.sura !== sura;
    return {
      rows: assets.map((asset, index) => createVerseRow(asset, startsPassage && index === 0)),
    };
  }
  return {
    rows: assets.map((asset) => createRow(asset, { key: `hizb:${portion}:${asset.verse}` })),
  };
}

const CONTENT_LOADERS = {
  quran: loadQuranContent,
  cevsen: loadCevsenContent,
  hizb: loadHizbContent,
};

/**
 * Returns everything needed to draw `pageId`, synchronously loading only the units that hold it.
 * Throws if `parsePageId(pageId)` is null.
 *
 * @returns {Page}
 */
export function loadPage(pageId) {
  const location = parsePageId(pageId);
  if (!location) throw new Error(`Unknown pageId: ${pageId}`);
  const { book, madaniPage } = location;
  const content = CONTENT_LOADERS[book](location);
  return { id: pageId, book, madaniPage, bab: null, rows: [], printedCopy: null, ...content };
}
