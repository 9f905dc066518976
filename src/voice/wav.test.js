import { Buffer } from 'node:buffer';

import { encodeWav } from './wav';

test('writes the header of a 16 kHz mono 16-bit file', () => {
  const header = Buffer.from(encodeWav([0, 0], 16000).subarray(0, 44));
  expect(header.toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d0000020010006461746104000000',
  );
});

test('writes clipped little-endian samples', () => {
  const bytes = encodeWav([0.5, -1, 2], 16000);
  expect([...new Int16Array(bytes.buffer, 44)]).toEqual([16384, -32768, 32767]);
});
