import { convertToInt16 } from './audioFormat';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono samples in [-1, 1] as a 16-bit PCM WAV file. */
export function encodeWav(samples, sampleRate) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset, tag) =>
    bytes.set(
      [...tag].map((character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  for (let index = 0; index < samples.length; index += 1) {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    view.setInt16(offset, convertToInt16(samples[index]), true);
  }
  return bytes;
}
