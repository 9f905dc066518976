import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE } from './audioFormat';
import { createChunker } from './chunker';
import { createJitterBuffer } from './jitterBuffer';
import { measureLevel } from './level';
import { decodeMuLaw, encodeMuLaw } from './muLaw';
import { createResampler, downmixToMono } from './resampler';

/** iOS reports no event when a call takes the microphone; its buffers only stop arriving. */
export const CAPTURE_TIMEOUT_MS = 3000;

/**
 * Builds the `voice` service on a platform's audio devices.
 *
 * - `requestMicrophonePermission()` resolves to true when granted.
 * - `openMicrophone({onBuffer})` resolves to `{close}`; a buffer is `{samples, sampleRate,
 *   channelCount}` with interleaved float samples.
 * - `openSpeaker({onDrain, onError})` resolves to `{enqueue, play, clear, getQueuedCount, close}`.
 */
export function createVoiceService({ requestMicrophonePermission, openMicrophone, openSpeaker }) {
  let nextSequence = 0;

  /** Calls `onChunk({sequence, data})` every 500 ms until `stop()` or an interruption. */
  async function startCapture({ onChunk, onLevel, onInterrupt }) {
    const chunker = createChunker(CHUNK_SAMPLE_COUNT, (data) =>
      onChunk({ sequence: nextSequence++, data }),
    );
    let inputRate = null;
    let resample = null;
    let interruptTimer = null;
    let isStopped = false;

    function restartInterruptTimer() {
      clearTimeout(interruptTimer);
      interruptTimer = setTimeout(() => {
        stop();
        onInterrupt();
      }, CAPTURE_TIMEOUT_MS);
    }

    function handleBuffer({ samples, sampleRate, channelCount }) {
      if (isStopped) return;
      restartInterruptTimer();
      if (sampleRate !== inputRate) {
        inputRate = sampleRate;
        resample = createResampler(sampleRate, SAMPLE_RATE);
      }
      const resampled = resample(downmixToMono(samples, channelCount));
      onLevel(measureLevel(resampled));
      chunker.push(encodeMuLaw(resampled));
    }

    function stop() {
      if (isStopped) return;
      isStopped = true;
      clearTimeout(interruptTimer);
      microphone.close();
      chunker.flush();
    }

    const microphone = await openMicrophone({ onBuffer: handleBuffer });
    restartInterruptTimer();
    return { stop };
  }

  /** Plays the chunks given to `push` until `stop()`. A failure stops it and calls `onError`. */
  async function startPlayback({ onError }) {
    let isStopped = false;

    function stop() {
      if (isStopped) return;
      isStopped = true;
      jitterBuffer.dispose();
      speaker.close();
    }

    function handleError(error) {
      stop();
      onError(error);
    }

    function push({ sequence, data }) {
      if (!isStopped) jitterBuffer.push({ sequence, samples: decodeMuLaw(new Uint8Array(data)) });
    }

    const speaker = await openSpeaker({
      onDrain: () => jitterBuffer.handleDrain(),
      onError: handleError,
    });
    const jitterBuffer = createJitterBuffer(speaker, handleError);
    return { push, stop };
  }

  return { requestMicrophonePermission, startCapture, startPlayback };
}
