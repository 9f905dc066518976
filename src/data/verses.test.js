import { findVersePageId, loadVerse } from './verses';

test.each([
  ['quran:2:255', 'quran:juz3:p1'],
  ['quran:5:81', 'quran:juz6:p20'],
  ['quran:5:82', 'quran:juz7:p1'],
  ['cevsen:12:3', 'cevsen:bab12'],
])('%s is on page %s', (verseKey, pageId) => {
  expect(findVersePageId(verseKey)).toBe(pageId);
});

test('loadVerse returns the row of a key', () => {
  expect(loadVerse('quran:2:255')).toMatchObject({ sura: 2, number: 255, script: 'quran' });
});

test.each(['quran:2:287', 'quran:115:1', 'cevsen:12:99', 'hizb:9:1', '2:255', undefined])(
  'loadVerse returns null for %s',
  (verseKey) => {
    expect(loadVerse(verseKey)).toBeNull();
  },
);
