import * as fc from 'fast-check';

import { decodeMuLaw, encodeMuLaw } from './muLaw';

test('encodes silence and both extremes as G.711 specifies', () => {
  expect([...encodeMuLaw([0, 1, -1])]).toEqual([0xff, 0x80, 0x00]);
});

test('decodes to the values of the G.711 table', () => {
  const values = [...decodeMuLaw([0x00, 0x70, 0xef, 0xfe])].map((sample) => sample * 32768);
  expect(values).toEqual([-32124, -120, 132, 8]);
});

test('clips samples outside the range', () => {
  expect(encodeMuLaw([3, -3])).toEqual(encodeMuLaw([1, -1]));
});

test('a round trip stays within half a quantization step', () => {
  fc.assert(
    fc.property(fc.integer({ min: -32768, max: 32767 }), (value) => {
      const [decoded] = decodeMuLaw(encodeMuLaw([value / 32768]));
      return Math.abs(decoded * 32768 - value) <= (Math.abs(value) + 132) / 32;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
