import { unitLoaders } from '../../assets/texts/unitLoaders';
import { listIndexes } from '../utils/indexRanges';
import { loadPage } from './pages';

afterEach(() => jest.restoreAllMocks());

describe('Cevşen pages', () => {
  const pages = listIndexes(1, 101).map((bab) => loadPage(`cevsen:bab${bab}`));
  const rows = pages.flatMap((page) => page.rows);

  test('hold 1,106 rows with distinct keys', () => {
    expect(new Set(rows.map(({ key }) => key)).size).toBe(1106);
  });

  test('each of the 100 babs ends in the refrain', () => {
    const refrainKeys = rows.filter(({ isRefrain }) => isRefrain).map(({ key }) => key);
    expect(refrainKeys).toEqual(pages.slice(0, 100).map((page) => page.rows.at(-1).key));
  });

  test('every row has a translation and a meaning in each language', () => {
    const texts = rows.flatMap((row) => [row.translation, row.meaning].flatMap(Object.values));
    expect(texts.filter(Boolean)).toHaveLength(1106 * 6);
  });
});

test('a bab that the build lacks is a printed-copy page', () => {
  jest.replaceProperty(unitLoaders, 'cevsen', {});
  expect(loadPage('cevsen:bab12')).toMatchObject({ rows: [], printedCopy: { bab: 12 } });
});

test('a bab loads only its own unit', () => {
  const loaders = Object.keys(unitLoaders.cevsen).map((bab) => jest.spyOn(unitLoaders.cevsen, bab));
  loadPage('cevsen:bab12');
  expect(loaders.flatMap((loader, index) => (loader.mock.calls.length ? index + 1 : []))).toEqual([
    12,
  ]);
});
