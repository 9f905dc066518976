import { selectPartsToMark } from './markSuggestion';

function selectIndexes(indexes, pageId, unreadIndexes = indexes) {
  const reading = { book: 'quran', unit: 'juz', indexes };
  const unreadParts = unreadIndexes.map((index) => ({ index }));
  return selectPartsToMark({ reading, pageId, unreadParts }).map(({ index }) => index);
}

test('suggests the current juz while none is finished', () => {
  expect(selectIndexes([7, 8], 'quran:juz7:p3')).toEqual([7]);
});

test('leaves out a juz that is only started', () => {
  expect(selectIndexes([7, 8], 'quran:juz8:p2')).toEqual([7]);
});

test('suggests every juz on the last page', () => {
  expect(selectIndexes([7, 8], 'quran:juz8:p20')).toEqual([7, 8]);
});

test('a page that two juz share finishes only the first', () => {
  expect(selectIndexes([6, 7], 'quran:juz7:p1')).toEqual([6]);
});

test('suggests nothing inside a juz that is read', () => {
  expect(selectIndexes([7, 8], 'quran:juz7:p3', [8])).toEqual([]);
});
