import { convertToInt16, INT16_SCALE } from './audioFormat';

const BIAS = 0x84;
const MAX_MAGNITUDE = 32635;
const SIGN_BIT = 0x80;

function encodeSample(sample) {
  const value = convertToInt16(sample);
  const magnitude = Math.min(Math.abs(value), MAX_MAGNITUDE) + BIAS;
  const exponent = 24 - Math.clz32(magnitude);
  const mantissa = (magnitude >> (exponent + 3)) & 0x0f;
  return ~((value < 0 ? SIGN_BIT : 0) | (exponent << 4) | mantissa) & 0xff;
}

function decodeSample(byte) {
  const bits = ~byte;
  const magnitude = ((((bits & 0x0f) << 3) + BIAS) << ((bits >> 4) & 0x07)) - BIAS;
  return (bits & SIGN_BIT ? -magnitude : magnitude) / INT16_SCALE;
}

/** Encodes samples in [-1, 1] as G.711 μ-law bytes. */
export function encodeMuLaw(samples) {
  const bytes = new Uint8Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    bytes[index] = encodeSample(samples[index]);
  }
  return bytes;
}

/** Decodes G.711 μ-law bytes to samples in [-1, 1]. */
export function decodeMuLaw(bytes) {
  const samples = new Float32Array(bytes.length);
  for (let index = 0; index < bytes.length; index += 1) {
    samples[index] = decodeSample(bytes[index]);
  }
  return samples;
}
