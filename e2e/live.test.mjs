import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { loadAppModule } from '../benchmarks/loadAppModule.mjs';
import { callApi, createUser, openPhone, sendRequest, waitUntil } from './support/index.mjs';
import { openHostPhone, openListenerPhone } from './support/liveSessions.mjs';

const { generateTone, measureFrequency } = loadAppModule('dev/testing/tones');
const { encodeWav } = loadAppModule('src/voice/wav');

const TONE_FREQUENCY = 440;
const toneDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'halka-tone-'));
const toneFile = path.join(toneDirectory, 'tone.wav');
const tone = generateTone({ frequency: TONE_FREQUENCY, sampleRate: 48000, durationMs: 10_000 });
fs.writeFileSync(toneFile, encodeWav(tone, 48000));
after(() => fs.rmSync(toneDirectory, { recursive: true }));

/** Runs in the page: records each audio buffer once the speaker has played it. */
function recordPlayedBuffers() {
  globalThis.playedBuffers = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...startArguments) {
    const { sampleRate } = this.buffer;
    const samples = [...this.buffer.getChannelData(0)];
    this.addEventListener('ended', () => globalThis.playedBuffers.push({ sampleRate, samples }));
    start.apply(this, startArguments);
  };
}

/** Runs in the page: records the microphone tracks that the app opens. */
function recordMicrophoneTracks() {
  globalThis.microphoneTracks = [];
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    globalThis.microphoneTracks.push(...stream.getTracks());
    return stream;
  };
}

const installScript = (script) => (phone) => phone.page.addInitScript(script);
const waitForPage = (phone, number) => phone.page.getByText(`page ${number} of`).last().waitFor();
const turnPage = (phone) => phone.getButton(phone.t('reader:pages.next')).click();

const isMicrophoneOpen = ({ page }) =>
  page.evaluate(() => globalThis.microphoneTracks.some((track) => track.readyState === 'live'));

async function joinByLink(code, options) {
  const phone = await openPhone({ user: await createUser('Ali'), path: `/j/${code}`, ...options });
  await phone.getButton(phone.t('groups:join.listen')).click();
  await phone.getButton(phone.t('live:listen.leave')).waitFor();
  return phone;
}

test("acceptance check 8: a listener enters the code and follows the host's page", async () => {
  const host = await openHostPhone(openPhone);
  const listener = await openPhone({ user: await createUser('Ali') });
  await listener.navigate('Join');
  await listener.page.getByRole('textbox').last().fill(host.code.toLowerCase());
  await listener.getButton(listener.t('groups:join.listen')).click();
  await waitForPage(listener, 1);

  await turnPage(host);

  await waitForPage(listener, 2);
});

test("acceptance check 8: the listener's speaker plays the tone at the host's microphone", async () => {
  const host = await openHostPhone(openPhone, { microphoneFile: toneFile });
  const listener = await joinByLink(host.code, { beforeLoad: installScript(recordPlayedBuffers) });

  await host.microphoneSwitch.click();
  await listener.getText(listener.t('live:listen.listening')).waitFor();
  await listener.page.waitForFunction(() => globalThis.playedBuffers.length >= 7);

  // The median, because the fake microphone skips samples when the machine is busy.
  const buffers = await listener.page.evaluate(() => globalThis.playedBuffers.slice(0, 7));
  const frequencies = buffers.map(({ samples, sampleRate }) =>
    measureFrequency(samples, sampleRate),
  );
  const medianFrequency = frequencies.sort((first, second) => first - second)[3];
  assert.ok(Math.abs(medianFrequency - TONE_FREQUENCY) < 5, `Played ${frequencies.join(', ')} Hz`);
});

test('the level meter rises with the tone', async () => {
  const host = await openHostPhone(openPhone, { microphoneFile: toneFile });

  await host.microphoneSwitch.click();

  const bar = host.page.getByTestId('level-bar').last();
  await waitUntil(async () => (await bar.boundingBox()).height > 10);
});

test('ending the session releases the microphone and tells the listener', async () => {
  const host = await openHostPhone(openPhone, {
    beforeLoad: installScript(recordMicrophoneTracks),
  });
  const listener = await joinByLink(host.code);
  await host.microphoneSwitch.click();
  await waitUntil(() => isMicrophoneOpen(host));

  await host.getButton(host.t('live:host.end')).click();
  await host.getButton(host.t('live:host.endConfirm')).click();

  await listener.getText(listener.t('live:ended.reasons.hostLeft')).waitFor();
  await waitUntil(async () => !(await isMicrophoneOpen(host)));
});

test('a page turned while the host is offline arrives when the host returns', async () => {
  const host = await openHostPhone(openPhone);
  const listener = await joinByLink(host.code);
  await host.setOffline(true);
  await listener.getText(listener.t('live:listen.hostAway')).waitFor();

  await turnPage(host);
  await host.setOffline(false);

  await waitForPage(listener, 2);
});

test('a reconnecting listener lands on the current page', async () => {
  const listener = await openListenerPhone(openPhone);
  await listener.setOffline(true);
  await listener.getText(listener.t('live:status.reconnecting')).waitFor();

  await listener.host.send('session:page', { page: 'quran:juz7:p3' });
  await listener.setOffline(false);

  await waitForPage(listener, 3);
});

test("the host's verse on a long, distant page scrolls into view", async () => {
  const listener = await openListenerPhone(openPhone, { width: 320 });

  await listener.host.send('session:page', { page: 'quran:juz1:p3', verseKey: 'quran:2:16' });

  const verse = listener.page.getByTestId('verse-quran:2:16');
  await waitUntil(async () => {
    const box = await verse.boundingBox();
    return box?.x >= 0 && box.x < 320 && box.y > 0 && box.y < 450;
  });
});

test('leaving the Reader asks first and ends the session', async () => {
  const host = await openHostPhone(openPhone);
  const user = await createUser('Ali');
  await host.getButton(host.t('common:back')).click();
  await host.getText(host.t('live:host.leaveMessage')).waitFor();
  await callApi(user, 'GET', `/api/codes/${host.code}`);

  await host.getButton(host.t('live:host.endConfirm')).click();

  await waitUntil(
    async () => (await sendRequest(user, 'GET', `/api/codes/${host.code}`)).status === 404,
  );
  await host.getButton(host.t('live:title')).waitFor({ state: 'hidden' });
});
