import { isSilent } from './level';

export const START_CHUNK_COUNT = 2;
export const START_TIMEOUT_MS = 1000;
export const MAX_BACKLOG_CHUNK_COUNT = 6;
export const SOFT_RUN_CHUNK_COUNT = 120;
export const MAX_RUN_CHUNK_COUNT = 1200;

/**
 * Decides when received chunks reach `speaker` (`enqueue`, `play`, `clear`, `getQueuedCount`).
 *
 * A run is the chunks between two calls of `speaker.clear()`. iOS retains every item of a run, so
 * a long run ends at the next silent chunk: later chunks are held until the speaker has drained.
 */
export function createJitterBuffer(speaker, onError) {
  let state = 'buffering';
  let heldChunks = [];
  let lastSequence = -1;
  let runChunkCount = 0;
  let startTimer = null;

  const reportErrors =
    (action) =>
    (...parameters) => {
      try {
        action(...parameters);
      } catch (error) {
        onError(error);
      }
    };

  function cancelStartTimer() {
    clearTimeout(startTimer);
    startTimer = null;
  }

  function enqueueChunk({ sequence, samples }) {
    speaker.enqueue(samples);
    lastSequence = sequence;
    runChunkCount += 1;
    const isAtPause = runChunkCount >= SOFT_RUN_CHUNK_COUNT && isSilent(samples);
    if (isAtPause || runChunkCount >= MAX_RUN_CHUNK_COUNT) state = 'draining';
  }

  function startRun() {
    cancelStartTimer();
    state = 'playing';
    heldChunks.splice(0).forEach(enqueueChunk);
    speaker.play();
  }

  function startRunWhenReady() {
    if (heldChunks.length >= START_CHUNK_COUNT) startRun();
    else if (heldChunks.length > 0) {
      startTimer ??= setTimeout(reportErrors(startRun), START_TIMEOUT_MS);
    }
  }

  function endRun() {
    speaker.clear();
    state = 'buffering';
    runChunkCount = 0;
    // A host whose app restarted counts from 0 again.
    lastSequence = -1;
  }

  function push(chunk) {
    const isDuplicate = heldChunks.some(({ sequence }) => sequence === chunk.sequence);
    if (isDuplicate || chunk.sequence <= lastSequence) return;

    if (speaker.getQueuedCount() + heldChunks.length >= MAX_BACKLOG_CHUNK_COUNT) {
      heldChunks = [];
      endRun();
    }
    if (state === 'playing') {
      enqueueChunk(chunk);
      return;
    }
    heldChunks.push(chunk);
    heldChunks.sort((first, second) => first.sequence - second.sequence);
    if (state === 'buffering') startRunWhenReady();
  }

  function handleDrain() {
    endRun();
    startRunWhenReady();
  }

  return {
    push: reportErrors(push),
    handleDrain: reportErrors(handleDrain),
    dispose: cancelStartTimer,
  };
}
