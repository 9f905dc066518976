import { listIndexes } from '../utils/indexRanges';
import { listPageIds, loadPage } from './pages';
import { getJuzRange } from './quranStructure';

const loadRows = (reading) => listPageIds(reading).flatMap((pageId) => loadPage(pageId).rows);
const loadPortionRows = (portion) =>
  loadRows({ book: 'hizb', unit: 'portion', indexes: [portion] });
const listKeys = (rows) => rows.map(({ key }) => key);
const listVerseKeys = (sura, first, last) =>
  listIndexes(first, last).map((verse) => `quran:${sura}:${verse}`);

describe("Qur'an pages", () => {
  const allRows = loadRows({ book: 'quran', unit: 'page', indexes: listIndexes(1, 604) });
  const findSuraStart = (sura) => allRows.find(({ key }) => key === `quran:${sura}:1`).suraStart;

  test('hold each of the 6,236 verses once', () => {
    expect([allRows.length, new Set(listKeys(allRows)).size]).toEqual([6236, 6236]);
  });

  test('juz 7 is 5:82 to 6:110', () => {
    expect(getJuzRange(7)).toMatchObject({
      first: { sura: 5, verse: 82 },
      last: { sura: 6, verse: 110 },
    });
  });

  test('only juz 4, 7, 11 and 26 start mid-page', () => {
    const midPageJuz = listIndexes(1, 30).filter(
      (juz) => loadPage(`quran:juz${juz}:p1`).rows[0].juzStart !== juz,
    );
    expect(midPageJuz).toEqual([4, 7, 11, 26]);
  });

  test.each(['quran:juz6:p20', 'quran:juz7:p1'])('%s is the whole of page 121', (pageId) => {
    expect(listKeys(loadPage(pageId).rows)).toEqual(listVerseKeys(5, 77, 82));
  });

  test('mark each juz start once', () => {
    expect(allRows.map(({ juzStart }) => juzStart).filter(Boolean)).toEqual(listIndexes(1, 30));
  });

  test('sura 1 has the basmala as verse 1 only', () => {
    expect(findSuraStart(1).basmala).toBeNull();
    expect(allRows[0].arabic).toBe(findSuraStart(2).basmala);
  });

  test('sura 9 has no basmala', () => {
    expect(findSuraStart(9).basmala).toBeNull();
  });

  test('every other sura shows the basmala once', () => {
    const rowsWithBasmala = allRows.filter(({ suraStart }) => suraStart?.basmala);
    expect(rowsWithBasmala).toHaveLength(112);
    expect(rowsWithBasmala.filter((row) => row.arabic.includes(allRows[0].arabic))).toEqual([]);
  });

  test('flag the verses that carry the sajda sign in the source', () => {
    const sajdaKeys = listKeys(allRows.filter(({ isSajda }) => isSajda));
    expect(sajdaKeys).toHaveLength(15);
    expect(sajdaKeys).toEqual(listKeys(allRows.filter(({ arabic }) => arabic.includes('\u06E9'))));
  });

  test('the closing reading is suras 112 to 114, sura 1 and 2:1–5', () => {
    expect(listKeys(loadRows({ book: 'quran', unit: 'closing' }))).toEqual([
      ...listVerseKeys(112, 1, 4),
      ...listVerseKeys(113, 1, 5),
      ...listVerseKeys(114, 1, 6),
      ...listVerseKeys(1, 1, 7),
      ...listVerseKeys(2, 1, 5),
    ]);
  });
});

describe('Hizb pages', () => {
  test('portion 1 opens with the printed istighfar and its repeat targets', () => {
    expect(loadPage('hizb:portion1:p1')).toMatchObject({
      rows: [],
      printedCopy: { section: 'istighfar', repeatTargets: [11, 33, 100] },
    });
  });

  test('portion 3 holds its four passages in order', () => {
    expect(listKeys(loadPortionRows(3))).toEqual([
      ...listVerseKeys(59, 20, 24),
      ...listVerseKeys(67, 1, 30),
      ...listVerseKeys(78, 1, 40),
      ...listVerseKeys(2, 285, 286),
    ]);
  });

  test('a passage that starts inside a sura gets a banner without the basmala', () => {
    const suraStarts = loadPortionRows(3).flatMap(({ suraStart }) => suraStart ?? []);
    expect(suraStarts.map(({ sura, basmala }) => [sura, basmala !== null])).toEqual([
      [59, false],
      [67, true],
      [78, true],
      [2, false],
    ]);
  });

  test('a bab has the same rows as in the Cevşen', () => {
    expect(loadPage('hizb:portion5:p4').rows).toEqual(loadPage('cevsen:bab24').rows);
  });

  test('the closing prayer ends portion 8', () => {
    expect(loadPage('hizb:portion8:p21').bab).toBe(101);
  });

  test('every page has either rows or a printed copy', () => {
    const pages = listPageIds({ book: 'hizb', unit: 'portion', indexes: listIndexes(1, 32) }).map(
      loadPage,
    );
    expect(pages.filter((page) => page.rows.length > 0 === Boolean(page.printedCopy))).toEqual([]);
  });
});

test('loadPage names an invalid page id', () => {
  expect(() => loadPage('quran:juz31:p1')).toThrow('quran:juz31:p1');
});

test('importing the app loads no text unit', () => {
  jest.isolateModules(() => {
    const { unitLoaders } = require('../../assets/texts/unitLoaders');
    const loaders = Object.values(unitLoaders).flatMap((units) =>
      Object.keys(units).map((unit) => jest.spyOn(units, unit)),
    );
    require('../App');
    expect(loaders.filter((loader) => loader.mock.calls.length > 0)).toEqual([]);
  });
});
