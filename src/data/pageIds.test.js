import { listIndexes } from '../utils/indexRanges';
import { findPageIndex, getReadingForPage, listPageIds, parsePageId } from './pageIds';

const listMadaniPages = (reading) => listPageIds(reading).map((id) => parsePageId(id).madaniPage);
const createJuzReading = (...indexes) => ({ book: 'quran', unit: 'juz', indexes });

describe('listPageIds', () => {
  test("opens a juz from its first verse's page through its last verse's", () => {
    expect(listMadaniPages(createJuzReading(7))).toEqual(listIndexes(121, 141));
  });

  test('lists a page that two juz share once', () => {
    expect(listMadaniPages(createJuzReading(...listIndexes(1, 30)))).toEqual(listIndexes(1, 604));
  });

  test('lists exactly the pages of a page run', () => {
    const indexes = listIndexes(1, 604);
    expect(listMadaniPages({ book: 'quran', unit: 'page', indexes })).toEqual(indexes);
  });

  test('sorts non-contiguous babs', () => {
    expect(listPageIds({ book: 'cevsen', unit: 'bab', indexes: [10, 4, 7] })).toEqual([
      'cevsen:bab4',
      'cevsen:bab7',
      'cevsen:bab10',
    ]);
  });

  test('continues from one portion into the next', () => {
    expect(listPageIds({ book: 'hizb', unit: 'portion', indexes: [9, 10] })).toEqual([
      'hizb:portion9:p1',
      'hizb:portion10:p1',
    ]);
  });
});

describe('parsePageId', () => {
  test('counts a page within its juz', () => {
    expect(parsePageId('quran:juz7:p3')).toEqual({
      book: 'quran',
      unit: 'juz',
      index: 7,
      pageNumber: 3,
      pageCount: 21,
      madaniPage: 123,
    });
  });

  test.each([
    'quran:juz0:p1',
    'quran:juz31:p1',
    'quran:juz7:p22',
    'quran:juz7',
    'cevsen:bab102',
    'hizb:portion33:p1',
    'hizb:portion9:p2',
    '',
    null,
    undefined,
  ])('returns null for %j', (pageId) => {
    expect(parsePageId(pageId)).toBeNull();
  });
});

test.each(['quran:juz7:p1', 'cevsen:bab12', 'cevsen:bab101', 'hizb:portion2:p4'])(
  'getReadingForPage returns a reading that lists %s',
  (pageId) => {
    expect(listPageIds(getReadingForPage(pageId))).toContain(pageId);
  },
);

test('findPageIndex matches the other id of a shared page', () => {
  expect(findPageIndex(listPageIds(createJuzReading(7)), 'quran:juz6:p20')).toBe(0);
});

test('findPageIndex returns -1 for a page outside the reading', () => {
  expect(findPageIndex(listPageIds(createJuzReading(7)), 'quran:juz6:p19')).toBe(-1);
});
