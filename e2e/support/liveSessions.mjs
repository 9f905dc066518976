/** Live session steps shared by the tests and the scenes. */
import { hostLiveSession } from '../../dev/scripts/liveClient.mjs';
import { createUser } from './api.mjs';

export const FIRST_PAGE = 'quran:juz29:p1';

/** Opens the Reader at juz 29 and its live session sheet. */
export async function openStartSheet(openPhone, options) {
  const phone = await openPhone({ user: await createUser('Ayşe'), ...options });
  await phone.navigate('Reader', {
    reading: { book: 'quran', unit: 'juz', indexes: [29] },
    source: { type: 'library' },
  });
  await phone.getButton(phone.t('live:title')).click();
  await phone.getButton(phone.t('live:start.action')).waitFor();
  return phone;
}

/** Starts a session and returns the code that the invitation sheet shows. */
export async function startSession(phone) {
  await phone.getButton(phone.t('live:start.action')).click();
  const url = await phone.page.getByText(/\/j\/\w{6}$/).innerText();
  return url.slice(-6);
}

/** Resolves to a phone that hosts a session, with its `code`. */
export async function openHostPhone(openPhone, options) {
  const phone = await openStartSheet(openPhone, options);
  const code = await startSession(phone);
  await phone.getButton(phone.t('live:invite.done')).click();
  return { ...phone, code, microphoneSwitch: phone.page.getByRole('switch').last() };
}

/** Opens a listener's phone in the session of a scripted `host`, which closes with the phone. */
export async function openListenerPhone(openPhone, { page = FIRST_PAGE, ...options } = {}) {
  const host = await hostLiveSession(await createUser('Ayşe'), page);
  const phone = await openPhone({ user: await createUser('Ali'), ...options });
  phone.context.on('close', () => host.socket.disconnect());
  await phone.navigate('Listen', { code: host.code });
  await phone.getButton(phone.t('live:listen.leave')).waitFor();
  return { ...phone, host };
}
