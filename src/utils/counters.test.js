import { parseCounterTarget } from './counters';

test.each([
  ['33', 33],
  [' 41 ', 41],
  ['1.000', 1000],
  ['4,444', 4444],
  ['9999', 9999],
])('parses %j as %i', (text, expectedTarget) => {
  expect(parseCounterTarget(text)).toBe(expectedTarget);
});

test.each(['', '0', '-3', '2.5', '1e3', '10000', 'ten'])('refuses %j', (text) => {
  expect(parseCounterTarget(text)).toBeNull();
});
