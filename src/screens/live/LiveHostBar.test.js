import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { hostLiveSession, joinLiveSession } from '../../../dev/scripts/liveClient.mjs';
import { createVoice } from '../../services/voice';
import { createUser } from '../../../dev/testing/api';
import { fakeExpoAudio } from '../../../dev/testing/fakeExpoAudio';
import { renderApp } from '../../../dev/testing/renderApp';
import { generateTone, measureFrequency } from '../../../dev/testing/tones';
import { parseInviteCode } from '../../utils/codes';
import { decodeMuLaw } from '../../voice/muLaw';

jest.mock('expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: require('../../../dev/testing/fakeExpoAudio').fakeExpoAudio,
}));

const READER_PARAMS = {
  reading: { book: 'cevsen', unit: 'bab', indexes: [1, 2] },
  source: { type: 'library' },
};

let sockets;

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pressSwitch = () => fireEvent.press(screen.getByRole('switch', { name: 'Microphone' }));

/** Joins as a scripted listener, and returns the latest payload of each event. */
async function addListener(code) {
  const { socket } = await joinLiveSession(await createUser('Ali'), code);
  const events = {};
  socket.onAny((event, payload) => (events[event] = payload));
  sockets.push(socket);
  return events;
}

async function startHosting() {
  const user = await createUser('Ayşe');
  const services = { voice: createVoice() };
  const app = await renderApp({ user, route: ['Reader', READER_PARAMS], services });
  await pressButton('Live session');
  await pressButton('Start session');
  await pressButton('Share');
  const code = parseInviteCode(app.services.sharing.calls[0].text);
  await pressButton('Back to reading');
  return { ...app, user, code, events: await addListener(code) };
}

async function turnMicrophoneOn() {
  pressSwitch();
  await waitFor(() => expect(fakeExpoAudio.stream?.isStreaming).toBe(true));
}

const waitForRelease = () => waitFor(() => expect(fakeExpoAudio.stream.isReleased).toBe(true));

beforeEach(() => {
  sockets = [];
  Object.assign(fakeExpoAudio, { stream: null, isDeviceBusy: false });
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => sockets.forEach((socket) => socket.disconnect()));

test('the shared message admits a listener, whom the bar counts', async () => {
  await startHosting();
  expect(await screen.findByText('1 listener')).toBeOnTheScreen();
});

test('a late listener gets the verse that the host tapped', async () => {
  const { code } = await startHosting();
  await screen.findByText('1 listener');
  fireEvent.press(screen.getByTestId('verse-cevsen:1:3'));
  const events = await addListener(code);
  await waitFor(() => expect(events['session:page']?.verseKey).toBe('cevsen:1:3'));
});

test("a tone at the phone's microphone reaches the listener", async () => {
  const { events } = await startHosting();
  await turnMicrophoneOn();
  const { buffer } = generateTone({ frequency: 440, sampleRate: 48000, durationMs: 500 });
  fakeExpoAudio.stream.emit('audioStreamBuffer', { data: buffer, sampleRate: 48000, channels: 1 });
  await waitFor(() => expect(events['session:audio']).toBeDefined());
  const samples = decodeMuLaw(new Uint8Array(events['session:audio'].data));
  expect(measureFrequency(samples, 16000)).toBeCloseTo(440, 0);
});

test('with the permission denied, the pages still follow', async () => {
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  const { events } = await startHosting();
  pressSwitch();
  await pressButton('Continue without voice');
  await pressButton(/^Next/);
  await waitFor(() => expect(events['session:page']?.page).toBe('cevsen:bab2'));
  expect(fakeExpoAudio.stream).toBeNull();
});

test('the denied notice opens the system settings', async () => {
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await startHosting();
  pressSwitch();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a busy microphone is reported', async () => {
  fakeExpoAudio.isDeviceBusy = true;
  await startHosting();
  pressSwitch();
  expect(await screen.findByText(/Another app may be using it/)).toBeOnTheScreen();
});

test('the switch releases the microphone', async () => {
  await startHosting();
  await turnMicrophoneOn();
  pressSwitch();
  expect(fakeExpoAudio.stream.isReleased).toBe(true);
});

test('the background releases the microphone, and it stays off', async () => {
  const { setAppState } = await startHosting();
  await turnMicrophoneOn();
  await setAppState('background');
  await setAppState('active');
  expect(fakeExpoAudio.stream.isReleased).toBe(true);
  expect(screen.getByRole('switch', { name: 'Microphone' })).not.toBeChecked();
});

test('a screen that covers the Reader releases the microphone', async () => {
  const { navigate } = await startHosting();
  await turnMicrophoneOn();
  await navigate('Library');
  expect(fakeExpoAudio.stream.isReleased).toBe(true);
});

test('End ends the session and keeps the Reader open', async () => {
  const { events, getRoute } = await startHosting();
  await pressButton('End');
  await pressButton('End session');
  await waitFor(() => expect(events['session:end']?.reason).toBe('hostLeft'));
  expect(getRoute().name).toBe('Reader');
});

test('going back waits for the confirmation', async () => {
  const { getRoute } = await startHosting();
  await pressButton('Back');
  await pressButton('Cancel');
  expect(getRoute().name).toBe('Reader');
});

test('a confirmed back leaves the Reader and ends the session', async () => {
  const { events, getRoute } = await startHosting();
  await pressButton('Back');
  await pressButton('End session');
  await waitFor(() => expect(events['session:end']).toBeDefined());
  expect(getRoute().name).toBe('Home');
});

test('a session that the server ends releases the microphone and says why', async () => {
  const { user } = await startHosting();
  await screen.findByText('1 listener');
  await turnMicrophoneOn();
  await act(async () => sockets.push((await hostLiveSession(user, 'cevsen:bab5')).socket));
  expect(await screen.findByText('You started a new session somewhere else.')).toBeOnTheScreen();
  await waitForRelease();
});
