import { isSilent, measureLevel } from './level';

test.each([
  [[], 0],
  [[0, 0], 0],
  [[0.0001, -0.0001], 0],
  [[0.1, -0.1], 2 / 3],
  [[1, -1], 1],
  [[2, -2], 1],
])('the level of %j is %d', (samples, expected) => {
  expect(measureLevel(samples)).toBeCloseTo(expected);
});

test('room noise is silent and quiet speech is not', () => {
  expect([isSilent([0.002, -0.002]), isSilent([0.02, -0.02])]).toEqual([true, false]);
});
