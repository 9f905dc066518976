import * as fc from 'fast-check';

import { createChunker } from './chunker';

function collectChunks(buffers) {
  const chunks = [];
  const chunker = createChunker(8, (chunk) => chunks.push(chunk));
  buffers.forEach(chunker.push);
  chunker.flush();
  return chunks;
}

const buffersArbitrary = fc.array(fc.uint8Array({ maxLength: 30 }));
const concatenateBytes = (buffers) => buffers.flatMap((buffer) => [...buffer]);

test('keeps every byte in order', () => {
  fc.assert(
    fc.property(buffersArbitrary, (buffers) => {
      expect(concatenateBytes(collectChunks(buffers))).toEqual(concatenateBytes(buffers));
    }),
    { seed: 1 },
  );
});

test('only the flushed chunk is short', () => {
  const chunks = collectChunks([new Uint8Array(3), new Uint8Array(16)]);
  expect(chunks.map((chunk) => chunk.length)).toEqual([8, 8, 3]);
});

test('never emits an empty chunk', () => {
  expect(collectChunks([new Uint8Array(8)])).toHaveLength(1);
});
