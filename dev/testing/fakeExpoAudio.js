/**
 * The native `ExpoAudio` module as AudioModule.swift and AudioModule.kt define it, so that tests
 * run expo-audio's own JavaScript on top.
 */
class SharedObject {
  listeners = new Map();
  isReleased = false;

  addListener(event, listener) {
    this.listeners.set(event, listener);
    return { remove: () => this.listeners.delete(event) };
  }

  emit(event, payload) {
    this.listeners.get(event)?.(payload);
  }

  release() {
    this.isReleased = true;
  }
}

class AudioStream extends SharedObject {
  isStreaming = false;

  constructor(options) {
    super();
    this.options = options;
    fakeExpoAudio.stream = this;
  }

  async start() {
    if (fakeExpoAudio.isDeviceBusy) throw new Error('The microphone is held by another app');
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }
}

class AudioPlaylist extends SharedObject {
  sources = [];
  currentIndex = 0;
  playing = false;
  isDestroyed = false;

  constructor() {
    super();
    fakeExpoAudio.playlist = this;
  }

  add(source) {
    if (typeof source?.uri !== 'string') throw new TypeError('source must be a record with a uri');
    this.sources.push(source);
  }

  play() {
    if (fakeExpoAudio.isDeviceBusy) throw new Error('The audio session could not be activated');
    this.playing = true;
  }

  clear() {
    Object.assign(this, { sources: [], currentIndex: 0, playing: false });
  }

  destroy() {
    this.isDestroyed = true;
  }
}

export const fakeExpoAudio = {
  isDeviceBusy: false,
  stream: null,
  playlist: null,
  AudioStream,
  AudioPlaylist,
  AudioPlayer: class {},
  AudioRecorder: class {},
  setAudioModeAsync: jest.fn(async () => {}),
  requestRecordingPermissionsAsync: jest.fn(),
};
