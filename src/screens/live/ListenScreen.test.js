import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hostLiveSession } from '../../../dev/scripts/liveClient.mjs';
import { createVoice } from '../../services/voice';
import { callApi, createUser } from '../../../dev/testing/api';
import { fakeExpoAudio } from '../../../dev/testing/fakeExpoAudio';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: require('../../../dev/testing/fakeExpoAudio').fakeExpoAudio,
}));

let host;

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const findTitle = (name) => screen.findByRole('heading', { name });
const changeHostPage = (page, verseKey) => host.send('session:page', { page, verseKey });

async function openListenScreen(code) {
  const user = await createUser('Ali');
  const services = { voice: createVoice() };
  return { user, ...(await renderApp({ user, route: ['Listen', { code }], services })) };
}

async function startListening(page = 'cevsen:bab12') {
  host = await hostLiveSession(await createUser('Ayşe'), page);
  const app = await openListenScreen(host.code);
  await screen.findByText('Following');
  return app;
}

/** The microphone event follows the page event, so its text shows that the page has arrived. */
async function turnHostMicrophoneOn() {
  await host.send('session:microphone', { audioOn: true });
  await screen.findByText('Listening');
}

async function sendChunks(firstSequence, chunkCount) {
  for (let sequence = firstSequence; sequence < firstSequence + chunkCount; sequence += 1) {
    await host.send('session:audio', { sequence, data: new Uint8Array(8000) });
  }
}

beforeEach(() => Object.assign(fakeExpoAudio, { playlist: null, isDeviceBusy: false }));
afterEach(() => host?.socket.disconnect());

test("follows the host's page", async () => {
  await startListening();
  await changeHostPage('cevsen:bab13');
  expect(await findTitle('Bab 13')).toBeOnTheScreen();
});

test("highlights the host's verse", async () => {
  await startListening();
  await changeHostPage('cevsen:bab12', 'cevsen:12:2');
  await waitFor(() => expect(screen.getByTestId('verse-cevsen:12:2')).toBeSelected());
});

test('a listener who paged away stays there until one tap returns', async () => {
  await startListening();
  await pressButton(/^Next/);
  await changeHostPage('cevsen:bab40');
  await turnHostMicrophoneOn();
  expect(await findTitle('Bab 13')).toBeOnTheScreen();
  await pressButton("Back to the host's page");
  expect(await findTitle('Bab 40')).toBeOnTheScreen();
});

test("paging back to the host's page resumes following", async () => {
  await startListening();
  await pressButton(/^Next/);
  await pressButton(/^Previous/);
  await changeHostPage('cevsen:bab40');
  expect(await findTitle('Bab 40')).toBeOnTheScreen();
});

test('following does not move the reading position', async () => {
  const { user } = await startListening();
  await changeHostPage('cevsen:bab13');
  await findTitle('Bab 13');
  await pressButton('Leave');
  expect(await callApi(user, 'GET', '/api/positions')).toEqual([]);
});

test('acknowledges chunks, so more than four reach the playlist', async () => {
  await startListening();
  await sendChunks(0, 5);
  await waitFor(() => expect(fakeExpoAudio.playlist.sources).toHaveLength(5));
});

test('Mute releases the player', async () => {
  await startListening();
  await pressButton('Mute');
  await waitFor(() => expect(fakeExpoAudio.playlist.isReleased).toBe(true));
});

test('the background releases the player, and the foreground opens a new one', async () => {
  const { setAppState } = await startListening();
  await setAppState('background');
  expect(fakeExpoAudio.playlist.isReleased).toBe(true);
  await setAppState('active');
  expect(fakeExpoAudio.playlist.isReleased).toBe(false);
});

test('a playback failure is shown and can be tried again', async () => {
  await startListening();
  fakeExpoAudio.isDeviceBusy = true;
  await sendChunks(0, 2);
  await screen.findByText(/The sound could not be played/);
  await pressButton('Unmute');
  await waitFor(() => expect(fakeExpoAudio.playlist.isReleased).toBe(false));
});

test('shows that the host is reconnecting', async () => {
  await startListening();
  host.socket.disconnect();
  expect(await screen.findByText('Host is reconnecting')).toBeOnTheScreen();
});

test('after the end, the listener can keep reading without moving their position', async () => {
  const { getRoute } = await startListening();
  await host.send('session:end');
  await pressButton('Keep reading this page');
  expect(getRoute().params).toMatchObject({
    startPageId: 'cevsen:bab12',
    source: { type: 'lookup' },
  });
});

test.each(['000000', 'not a code'])('the code "%s" is not found', async (code) => {
  await openListenScreen(code);
  expect(await findTitle('Code not found')).toBeOnTheScreen();
});

test('a page that this version lacks asks for an update', async () => {
  host = await hostLiveSession(await createUser('Ayşe'), 'cevsen:bab999');
  await openListenScreen(host.code);
  expect(await findTitle('Update needed')).toBeOnTheScreen();
});
