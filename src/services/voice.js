import {
  AudioModule,
  createAudioPlaylist,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { SAMPLE_RATE } from '../voice/audioFormat';
import { createVoiceService } from '../voice/createVoiceService';
import { encodeWav } from '../voice/wav';

const CACHE_DIRECTORY_NAME = 'live-voice';

// On iOS an omitted field is reset to its default, and capture leaves the session in record mode.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'doNotMix',
};

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

async function requestMicrophonePermission() {
  const { granted } = await requestRecordingPermissionsAsync();
  return granted;
}

/** Creates the object that `useAudioStream` wraps, since a service cannot call a hook. */
async function openMicrophone({ onBuffer }) {
  // Only with 'float32' does iOS deliver the requested encoding when it has no converter.
  // eslint-disable-next-line import/namespace -- the rule cannot see a native module's members
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
  });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) =>
    onBuffer({ samples: new Float32Array(data), sampleRate, channelCount: channels }),
  );

  function close() {
    subscription.remove();
    stream.stop();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    close();
    throw error;
  }
  return { close };
}

/** expo-audio has no PCM output, so each chunk is a WAV file in a gapless playlist. */
async function openSpeaker({ onDrain, onError }, createChunkFile) {
  await setAudioModeAsync(PLAYBACK_MODE);
  const playlist = createAudioPlaylist();
  let unplayedFiles = [];
  let playedCount = 0;

  const subscription = playlist.addListener('playlistStatusUpdate', (status) => {
    if (status.error) onError(new Error(`Playlist failed: ${status.error.message}`));
    // Android also reports didJustFinish for clear(), with a trackCount of 0.
    else if (status.didJustFinish && status.trackCount > 0) onDrain();
  });

  // Played items stay in the playlist: on iOS, remove() restarts the current item.
  function deletePlayedFiles() {
    const playedFiles = unplayedFiles.splice(0, playlist.currentIndex - playedCount);
    playedFiles.forEach(deleteIfExists);
    playedCount += playedFiles.length;
  }

  function enqueue(samples) {
    deletePlayedFiles();
    const file = createChunkFile();
    unplayedFiles.push(file);
    file.write(encodeWav(samples, SAMPLE_RATE));
    playlist.add({ uri: file.uri });
  }

  function clear() {
    playlist.clear();
    unplayedFiles.forEach(deleteIfExists);
    unplayedFiles = [];
    playedCount = 0;
  }

  function close() {
    subscription.remove();
    clear();
    playlist.destroy();
    playlist.release();
  }

  return {
    enqueue,
    play: () => playlist.play(),
    clear,
    getQueuedCount: () => playedCount + unplayedFiles.length - playlist.currentIndex,
    close,
  };
}

/** The phone's `voice` service. Creating it deletes the chunks that a killed app left behind. */
export function createVoice() {
  const cacheDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  let fileCount = 0;
  deleteIfExists(cacheDirectory);

  function createChunkFile() {
    const file = new File(cacheDirectory, `${fileCount++}.wav`);
    // The system can empty the cache at any time, including the directory.
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return createVoiceService({
    requestMicrophonePermission,
    openMicrophone,
    openSpeaker: (callbacks) => openSpeaker(callbacks, createChunkFile),
  });
}
