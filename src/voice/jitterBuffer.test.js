import {
  createJitterBuffer,
  MAX_RUN_CHUNK_COUNT,
  SOFT_RUN_CHUNK_COUNT,
  START_TIMEOUT_MS,
} from './jitterBuffer';

let queue;
let speaker;
let onError;
let jitterBuffer;

/** A chunk's samples are loud, and carry its sequence so that the queue identifies it. */
const pushChunks = (...sequences) =>
  sequences.forEach((sequence) => jitterBuffer.push({ sequence, samples: [1, sequence] }));
const listQueuedSequences = () => queue.map((samples) => samples[1]);

function playChunks(chunkCount) {
  for (let sequence = 0; sequence < chunkCount; sequence += 1) {
    pushChunks(sequence);
    queue = [];
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  queue = [];
  speaker = {
    enqueue: (samples) => queue.push(samples),
    play: jest.fn(),
    clear: () => (queue = []),
    getQueuedCount: () => queue.length,
  };
  onError = jest.fn();
  jitterBuffer = createJitterBuffer(speaker, onError);
});

test('holds the first chunk', () => {
  pushChunks(0);
  expect(speaker.play).not.toHaveBeenCalled();
});

test('starts once, after two chunks', () => {
  pushChunks(0, 1, 2);
  jest.runAllTimers();
  expect(speaker.play).toHaveBeenCalledTimes(1);
  expect(listQueuedSequences()).toEqual([0, 1, 2]);
});

test('plays a single chunk after the start timeout', () => {
  pushChunks(0);
  jest.advanceTimersByTime(START_TIMEOUT_MS);
  expect(listQueuedSequences()).toEqual([0]);
});

test('orders held chunks by sequence', () => {
  pushChunks(8, 7);
  expect(listQueuedSequences()).toEqual([7, 8]);
});

test('drops duplicate and late chunks', () => {
  pushChunks(1, 1, 2, 2, 4, 3);
  expect(listQueuedSequences()).toEqual([1, 2, 4]);
});

test('buffers again after an underrun', () => {
  pushChunks(0, 1);
  jitterBuffer.handleDrain();
  pushChunks(2);
  expect(queue).toEqual([]);
});

test('accepts a restarted sequence after an underrun', () => {
  pushChunks(90, 91);
  jitterBuffer.handleDrain();
  pushChunks(0, 1);
  expect(listQueuedSequences()).toEqual([0, 1]);
});

test('skips to the newest chunks when the backlog exceeds 3 seconds', () => {
  pushChunks(0, 1, 2, 3, 4, 5, 6, 7);
  expect(listQueuedSequences()).toEqual([6, 7]);
});

test('ends a long run at a silent chunk without losing the chunks after it', () => {
  playChunks(SOFT_RUN_CHUNK_COUNT);
  jitterBuffer.push({ sequence: 200, samples: [0, 0] });
  pushChunks(201, 202);
  jitterBuffer.handleDrain();
  expect(listQueuedSequences()).toEqual([201, 202]);
});

test('ends a run that has no silence at the maximum length', () => {
  playChunks(MAX_RUN_CHUNK_COUNT);
  pushChunks(MAX_RUN_CHUNK_COUNT);
  expect(queue).toEqual([]);
});

test('reports a speaker failure that follows the start timeout', () => {
  const error = new Error('The audio session could not be activated');
  speaker.play.mockImplementation(() => {
    throw error;
  });
  pushChunks(0);
  jest.runAllTimers();
  expect(onError).toHaveBeenCalledWith(error);
});

test('dispose cancels a pending start', () => {
  pushChunks(0);
  jitterBuffer.dispose();
  jest.runAllTimers();
  expect(speaker.play).not.toHaveBeenCalled();
});
