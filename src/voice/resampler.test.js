import * as fc from 'fast-check';

import { createResampler, downmixToMono } from './resampler';
import { generateTone, measureFrequency } from '../../dev/testing/tones';

const INPUT_RATES = [8000, 16000, 22050, 44100, 48000];

function resampleTone(frequency, sampleRate) {
  const tone = generateTone({ frequency, sampleRate, durationMs: 1000 });
  return createResampler(sampleRate, 16000)(tone);
}

test.each(INPUT_RATES)('keeps the pitch of a tone captured at %i Hz', (sampleRate) => {
  expect(measureFrequency(resampleTone(440, sampleRate), 16000)).toBeCloseTo(440, 0);
});

test.each(INPUT_RATES)('keeps the duration of a tone captured at %i Hz', (sampleRate) => {
  expect(resampleTone(440, sampleRate)).toHaveLength(16000);
});

test('attenuates a tone that would alias by more than 20 dB', () => {
  expect(Math.max(...resampleTone(12000, 48000).subarray(100))).toBeLessThan(0.05);
});

test('the output does not depend on buffer boundaries', () => {
  const tone = generateTone({ frequency: 440, sampleRate: 44100, durationMs: 20 });
  const expected = [...createResampler(44100, 16000)(tone)];
  fc.assert(
    fc.property(fc.nat(tone.length), (splitIndex) => {
      const resample = createResampler(44100, 16000);
      const buffers = [tone.subarray(0, splitIndex), tone.subarray(splitIndex)];
      expect(buffers.flatMap((buffer) => [...resample(buffer)])).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('downmixToMono averages interleaved channels', () => {
  expect([...downmixToMono(Float32Array.of(1, 0, -0.5, -1), 2)]).toEqual([0.5, -0.75]);
});
