import { listPageIds, loadPage } from '../data/pages';
import { listIndexes } from '../utils/indexRanges';
import { LANGUAGES } from '../utils/languages';
import {
  describePage,
  describePrintedCopy,
  describeReading,
  describeVerse,
} from './describeReading';
import { i18n } from './index';

const t = i18n.getFixedT('en');

describe('describeReading', () => {
  test.each([
    ['quran', 'juz', [7], 'Juz 7', "Al-Ma'idah 82 – Al-An'am 110 · pages 121–141"],
    ['quran', 'juz', [2], 'Juz 2', 'Al-Baqarah 142–252 · pages 22–41'],
    ['quran', 'juz', [3, 9], 'Juz 3, 9', "Qur'an · 2 juz"],
    ['quran', 'page', [1, 2], 'Pages 1–2', 'Al-Fatihah 1 – Al-Baqarah 5'],
    ['quran', 'page', [48], 'Page 48', 'Al-Baqarah 282'],
    ['cevsen', 'bab', [12], 'Bab 12', 'Cevşen'],
    ['cevsen', 'bab', listIndexes(35, 40), 'Babs 35–40', 'Cevşen · 6 babs'],
    ['cevsen', 'bab', [1, 4, 7, 10, 13], 'Babs 1, 4, 7, 10…', 'Cevşen · 5 babs'],
    ['cevsen', 'closing', undefined, 'Closing prayer', 'Cevşen'],
    ['hizb', 'portion', [1], 'Portion 1', 'Opening istighfar, Ya-Sin'],
    ['hizb', 'portion', [7, 8, 9, 10], 'Portions 7–10', 'Cevşen 61–100, Evrâd-ı Kudsiye'],
  ])('describes %s %s %j', (book, unit, indexes, title, detail) => {
    expect(describeReading(t, { book, unit, indexes })).toEqual({ title, detail });
  });

  test('uses the Turkish ordinal and sura names', () => {
    const reading = { book: 'quran', unit: 'juz', indexes: [7] };
    expect(describeReading(i18n.getFixedT('tr'), reading)).toEqual({
      title: '7. cüz',
      detail: "Mâide 82 – En'âm 110 · sayfa 121–141",
    });
  });
});

describe('describePage', () => {
  test.each([
    ['quran:juz7:p3', 'Juz 7 · page 3 of 21', "Al-Ma'idah"],
    ['quran:juz30:p23', 'Juz 30 · page 23 of 23', 'Al-Ikhlas – An-Nas'],
    ['cevsen:bab12', 'Bab 12', 'Cevşen'],
    ['hizb:portion5:p2', 'Portion 5 · page 2 of 20', 'Cevşen · Bab 22'],
    ['hizb:portion19:p1', 'Portion 19', 'Sekîne'],
  ])('describes %s', (pageId, title, detail) => {
    expect(describePage(t, pageId)).toEqual({ title, detail });
  });

  test('returns null for an invalid page id', () => {
    expect(describePage(t, 'quran:juz31:p1')).toBeNull();
  });

  test.each(LANGUAGES)('resolves every key for every page in %s', (language) => {
    const pageIds = [
      ...listPageIds({ book: 'quran', unit: 'juz', indexes: listIndexes(1, 30) }),
      ...listPageIds({ book: 'hizb', unit: 'portion', indexes: listIndexes(1, 32) }),
    ];
    const labels = pageIds.flatMap((id) =>
      Object.values(describePage(i18n.getFixedT(language), id)),
    );
    expect(labels.filter((label) => /suras\.|sections\.|titles\.|\{\{/.test(label))).toEqual([]);
  });
});

test.each([
  ['quran:2:255', 'Al-Baqarah 255'],
  ['cevsen:12:3', 'Bab 12 · line 3'],
  ['quran:2:287', null],
])('describeVerse describes %s', (verseKey, expectedLabel) => {
  expect(describeVerse(t, verseKey)).toBe(expectedLabel);
});

test.each([
  ['hizb:portion9:p1', 'From the beginning', "Stop before “Âyetü'l-Kürsî”"],
  ['hizb:portion13:p1', 'From “Kâf Hâ Yâ Ayn Sâd”', 'To the end'],
  ['hizb:portion21:p1', 'From the beginning', 'Stop before the passage for sura Al-Isra'],
])('describePrintedCopy says where %s starts and ends', (pageId, start, end) => {
  expect(describePrintedCopy(t, loadPage(pageId).printedCopy)).toMatchObject({ start, end });
});
