const CUTOFF_RATIO = 0.42;
const BUTTERWORTH_QUALITY_FACTORS = [0.5412, 1.3066];

/** Returns a stateful second-order low-pass filter; `cutoff` is a fraction of the sample rate. */
function createLowPassFilter(cutoff, qualityFactor) {
  const angle = 2 * Math.PI * cutoff;
  const alpha = Math.sin(angle) / (2 * qualityFactor);
  const gain = (1 - Math.cos(angle)) / 2 / (1 + alpha);
  const feedback1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const feedback2 = (1 - alpha) / (1 + alpha);
  let state1 = 0;
  let state2 = 0;
  return (input) => {
    const output = gain * input + state1;
    state1 = 2 * gain * input - feedback1 * output + state2;
    state2 = gain * input - feedback2 * output;
    return output;
  };
}

/**
 * Returns a function that converts consecutive buffers from `inputRate` to `outputRate`.
 * Filter state and phase carry over between calls, so buffer boundaries do not click.
 */
export function createResampler(inputRate, outputRate) {
  if (inputRate === outputRate) return (samples) => samples;

  const cutoff = (CUTOFF_RATIO * Math.min(inputRate, outputRate)) / inputRate;
  const filters = BUTTERWORTH_QUALITY_FACTORS.map((factor) => createLowPassFilter(cutoff, factor));
  let previousSample = 0;
  // Position of the next output after `previousSample`, in 1/outputRate of an input sample.
  let phase = 0;

  return (samples) => {
    const output = [];
    for (let index = 0; index < samples.length; index += 1) {
      const sample = filters[1](filters[0](samples[index]));
      for (; phase < outputRate; phase += inputRate) {
        output.push(previousSample + ((sample - previousSample) * phase) / outputRate);
      }
      phase -= outputRate;
      previousSample = sample;
    }
    return Float32Array.from(output);
  };
}

/** Averages interleaved channels into one. */
export function downmixToMono(samples, channelCount) {
  if (channelCount === 1) return samples;
  const output = new Float32Array(Math.floor(samples.length / channelCount));
  for (let index = 0; index < output.length * channelCount; index += 1) {
    output[Math.floor(index / channelCount)] += samples[index] / channelCount;
  }
  return output;
}
