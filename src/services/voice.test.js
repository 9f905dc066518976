import { Directory, File, Paths } from 'expo-file-system';

import { CAPTURE_TIMEOUT_MS } from '../voice/createVoiceService';
import { decodeMuLaw, encodeMuLaw } from '../voice/muLaw';
import { fakeExpoAudio } from '../../dev/testing/fakeExpoAudio';
import { generateTone, measureFrequency } from '../../dev/testing/tones';
import { createVoice } from './voice';

jest.mock('expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: require('../../dev/testing/fakeExpoAudio').fakeExpoAudio,
}));

let voice;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeExpoAudio.isDeviceBusy = false;
  voice = createVoice();
});

test.each([true, false])('the permission request resolves to granted: %s', async (granted) => {
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  expect(await voice.requestMicrophonePermission()).toBe(granted);
});

describe('capture', () => {
  async function startCapture() {
    const chunks = [];
    const callbacks = { onLevel: jest.fn(), onInterrupt: jest.fn() };
    const capture = await voice.startCapture({ ...callbacks, onChunk: (c) => chunks.push(c) });
    return { ...capture, ...callbacks, chunks };
  }

  function emitBuffers(bufferCount, sampleRate = 16000) {
    for (let index = 0; index < bufferCount; index += 1) {
      const { buffer } = generateTone({ frequency: 440, sampleRate, durationMs: 100 });
      const payload = { data: buffer, sampleRate, channels: 1, timestamp: index / 10 };
      fakeExpoAudio.stream.emit('audioStreamBuffer', payload);
      jest.advanceTimersByTime(100);
    }
  }

  test('starts a 16 kHz mono float stream', async () => {
    await startCapture();
    expect(fakeExpoAudio.stream).toMatchObject({
      isStreaming: true,
      options: { sampleRate: 16000, channels: 1, encoding: 'float32' },
    });
  });

  test('emits numbered 500 ms chunks', async () => {
    const { chunks } = await startCapture();
    emitBuffers(11);
    expect(chunks.map(({ sequence, data }) => [sequence, data.length])).toEqual([
      [0, 8000],
      [1, 8000],
    ]);
  });

  test('keeps the pitch when the hardware delivers another sample rate', async () => {
    const { chunks } = await startCapture();
    emitBuffers(5, 44100);
    expect(measureFrequency(decodeMuLaw(chunks[0].data), 16000)).toBeCloseTo(440, 0);
  });

  test('reports a level for every buffer', async () => {
    const { onLevel } = await startCapture();
    emitBuffers(1);
    expect(onLevel).toHaveBeenCalledWith(expect.closeTo(0.85));
  });

  test('stop releases the microphone', async () => {
    (await startCapture()).stop();
    expect(fakeExpoAudio.stream).toMatchObject({ isStreaming: false, isReleased: true });
  });

  test('stop sends the audio captured before it and none after it', async () => {
    const { chunks, stop } = await startCapture();
    emitBuffers(2);
    stop();
    emitBuffers(10);
    expect(chunks.map(({ data }) => data.length)).toEqual([3200]);
  });

  test('the sequence continues in the next capture', async () => {
    const firstCapture = await startCapture();
    emitBuffers(5);
    firstCapture.stop();
    const { chunks } = await startCapture();
    emitBuffers(5);
    expect(chunks[0].sequence).toBe(1);
  });

  test('releases the microphone and reports an interruption when buffers stop', async () => {
    const { onInterrupt } = await startCapture();
    emitBuffers(40);
    expect(onInterrupt).not.toHaveBeenCalled();
    jest.advanceTimersByTime(CAPTURE_TIMEOUT_MS);
    expect(onInterrupt).toHaveBeenCalledTimes(1);
    expect(fakeExpoAudio.stream.isReleased).toBe(true);
  });

  test('releases a stream that fails to start', async () => {
    fakeExpoAudio.isDeviceBusy = true;
    await expect(startCapture()).rejects.toThrow('held by another app');
    expect(fakeExpoAudio.stream.isReleased).toBe(true);
  });
});

describe('playback', () => {
  const tone = generateTone({ frequency: 440, sampleRate: 16000, durationMs: 500 });
  const data = encodeMuLaw(tone).buffer;
  const emitStatus = (status) => fakeExpoAudio.playlist.emit('playlistStatusUpdate', status);

  function countCachedFiles() {
    const directory = new Directory(Paths.cache, 'live-voice');
    return directory.exists ? directory.list().length : 0;
  }

  async function playChunks(chunkCount) {
    const onError = jest.fn();
    const playback = await voice.startPlayback({ onError });
    for (let sequence = 0; sequence < chunkCount; sequence += 1) playback.push({ sequence, data });
    return { ...playback, onError };
  }

  test('sets an audio mode that plays with the silent switch on', async () => {
    await playChunks(0);
    expect(fakeExpoAudio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
    );
  });

  test('plays WAV files that hold the received tone', async () => {
    await playChunks(2);
    const bytes = await new File(fakeExpoAudio.playlist.sources[0].uri).bytes();
    expect(fakeExpoAudio.playlist.playing).toBe(true);
    expect(measureFrequency(new Int16Array(bytes.slice(44).buffer), 16000)).toBeCloseTo(440, 0);
  });

  test('deletes played files and keeps the others', async () => {
    const { push } = await playChunks(3);
    fakeExpoAudio.playlist.currentIndex = 2;
    push({ sequence: 3, data });
    const filesExist = fakeExpoAudio.playlist.sources.map(({ uri }) => new File(uri).exists);
    expect(filesExist).toEqual([false, false, true, true]);
  });

  test('played items do not count as backlog', async () => {
    const { push } = await playChunks(2);
    for (let sequence = 2; sequence < 20; sequence += 1) {
      fakeExpoAudio.playlist.currentIndex += 1;
      push({ sequence, data });
    }
    expect(fakeExpoAudio.playlist.sources).toHaveLength(20);
  });

  test('clears the playlist and the cache on an underrun', async () => {
    await playChunks(2);
    emitStatus({ didJustFinish: true, trackCount: 2 });
    expect([fakeExpoAudio.playlist.sources.length, countCachedFiles()]).toEqual([0, 0]);
  });

  test('ignores the didJustFinish that Android emits for clear', async () => {
    await playChunks(2);
    emitStatus({ didJustFinish: true, trackCount: 0 });
    expect(fakeExpoAudio.playlist.playing).toBe(true);
  });

  test('stop frees the playlist and deletes every file', async () => {
    const { push, stop } = await playChunks(3);
    stop();
    push({ sequence: 3, data });
    expect(fakeExpoAudio.playlist).toMatchObject({ isDestroyed: true, isReleased: true });
    expect(countCachedFiles()).toBe(0);
  });

  test('deletes the files of a killed app at the next launch', async () => {
    await playChunks(2);
    expect(countCachedFiles()).toBe(2);
    createVoice();
    expect(countCachedFiles()).toBe(0);
  });

  test('stops and reports when the audio session cannot be activated', async () => {
    fakeExpoAudio.isDeviceBusy = true;
    const { onError } = await playChunks(2);
    expect(onError).toHaveBeenCalledTimes(1);
    expect(countCachedFiles()).toBe(0);
  });

  test('stops and reports a player error', async () => {
    const { onError } = await playChunks(2);
    emitStatus({ error: { message: 'Source error', code: 2005 } });
    expect(onError).toHaveBeenCalledWith(new Error('Playlist failed: Source error'));
    expect(fakeExpoAudio.playlist.isReleased).toBe(true);
  });
});
