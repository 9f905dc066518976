export function generateTone({ frequency, sampleRate, durationMs, amplitude = 0.5 }) {
  return Float32Array.from(
    { length: Math.round((sampleRate * durationMs) / 1000) },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}

/** Returns the frequency of a pure tone in hertz, from its rising zero crossings. */
export function measureFrequency(samples, sampleRate) {
  const crossingIndexes = [];
  for (let index = 1; index < samples.length; index += 1) {
    if (samples[index - 1] < 0 && samples[index] >= 0) crossingIndexes.push(index);
  }
  const sampleSpan = crossingIndexes.at(-1) - crossingIndexes[0];
  return ((crossingIndexes.length - 1) * sampleRate) / sampleSpan;
}
