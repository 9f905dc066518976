const FLOOR_DECIBELS = -60;
const SILENCE_LEVEL = 0.25;

/** Maps the RMS of `samples` from the range -60 to 0 dBFS onto the range 0 to 1. */
export function measureLevel(samples) {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index += 1) {
    sumOfSquares += samples[index] * samples[index];
  }
  if (sumOfSquares === 0) return 0;
  const decibels = 10 * Math.log10(sumOfSquares / samples.length);
  return Math.max(0, Math.min(1, 1 - decibels / FLOOR_DECIBELS));
}

/** True below -45 dBFS. */
export function isSilent(samples) {
  return measureLevel(samples) < SILENCE_LEVEL;
}
