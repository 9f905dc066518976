import { SAMPLE_RATE } from '../../src/voice/audioFormat';
import { createVoiceService } from '../../src/voice/createVoiceService';

// The phone's stream is unprocessed too, and noise suppression would remove a test tone.
const MICROPHONE_CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

// Posts the first channel in buffers of 32 render quanta, about 90 ms.
const CAPTURE_WORKLET_SOURCE = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([channels]) {
    this.samples.push(...(channels[0] ?? []));
    if (this.samples.length >= 4096) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
});`;

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

async function requestMicrophonePermission() {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS));
    return true;
  } catch (error) {
    if (error.name === 'NotAllowedError') return false;
    throw error;
  }
}

async function openMicrophone({ onBuffer }) {
  const context = new AudioContext();
  const workletUrl = `data:text/javascript,${encodeURIComponent(CAPTURE_WORKLET_SOURCE)}`;
  await context.audioWorklet.addModule(workletUrl);
  const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
  const worklet = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  worklet.port.onmessage = ({ data }) =>
    onBuffer({ samples: data, sampleRate: context.sampleRate, channelCount: 1 });
  context.createMediaStreamSource(stream).connect(worklet);

  return {
    close() {
      stopTracks(stream);
      context.close();
    },
  };
}

async function openSpeaker({ onDrain }) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const queuedSources = new Set();
  let endTime = 0;

  function enqueue(samples) {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(samples, 0);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.onended = () => {
      if (queuedSources.delete(source) && queuedSources.size === 0) onDrain();
    };
    const startTime = Math.max(endTime, context.currentTime);
    source.start(startTime);
    endTime = startTime + buffer.duration;
    queuedSources.add(source);
  }

  function clear() {
    queuedSources.forEach((source) => source.stop());
    queuedSources.clear();
    endTime = 0;
  }

  return {
    enqueue,
    play: () => context.resume(),
    clear,
    getQueuedCount: () => queuedSources.size,
    close() {
      clear();
      context.close();
    },
  };
}

/** The preview's `voice` service: Web Audio devices under the phone's codec and jitter buffer. */
export function createPreviewVoice() {
  return createVoiceService({ requestMicrophonePermission, openMicrophone, openSpeaker });
}
