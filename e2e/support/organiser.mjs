import { randomUUID } from 'node:crypto';

import { createGroup, createUser, joinGroup, listIndexes, markPartsRead } from './api.mjs';

export const LANGUAGES = ['tr', 'en', 'nl'];

/** Discover lists the groups of every test in the run, so a test searches for its own word. */
export const createUniqueWord = () => randomUUID().slice(0, 8);

export async function createPublicGroup(name, settings) {
  return createGroup(await createUser('Hatice'), { name, isPublic: true, ...settings });
}

/** Ali has read parts 1 to 10 of the completed round, and the admin `user` the rest. */
export async function createCompletedGroup(settings) {
  const [user, member] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createGroup(user, settings);
  await joinGroup(member, group);
  await markPartsRead(member, group, listIndexes(1, 10));
  await markPartsRead(user, group, listIndexes(11, 100));
  return { user, group };
}

export function searchDiscover(phone, text) {
  return phone.page.getByRole('textbox', { name: phone.t('organiser:discover.search') }).fill(text);
}

export async function waitForShare({ page }) {
  const call = await page.waitForFunction(() => globalThis.halkaPreview.services.sharing.calls[0]);
  return call.jsonValue();
}
