import { formatRanges } from './indexRanges';

test('joins contiguous indexes into ranges', () => {
  expect(formatRanges([1, 2, 3, 7, 9, 10])).toBe('1–3, 7, 9–10');
});

test('sorts indexes numerically', () => {
  expect(formatRanges([10, 9, 2])).toBe('2, 9–10');
});

test('truncates after maxRangeCount ranges', () => {
  expect(formatRanges([1, 4, 7, 10], 3)).toBe('1, 4, 7…');
});
