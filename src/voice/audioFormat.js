/** The wire format of `session:audio`: mono G.711 μ-law, one byte per sample. */
export const SAMPLE_RATE = 16000;
export const CHUNK_DURATION_MS = 500;
export const CHUNK_SAMPLE_COUNT = (SAMPLE_RATE * CHUNK_DURATION_MS) / 1000;

export const INT16_SCALE = 32768;

/** Converts a sample in [-1, 1] to a 16-bit integer, clipping values outside that range. */
export function convertToInt16(sample) {
  return Math.max(-INT16_SCALE, Math.min(INT16_SCALE - 1, Math.round(sample * INT16_SCALE)));
}
