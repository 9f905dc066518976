import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  claimParts,
  createGroup,
  createUser,
  getBoard,
  joinGroup,
  openPhone,
  releaseParts,
  waitUntil,
} from './support/index.mjs';

const PENDING_MARK = /^Juz 7, read by you.*waiting to be sent$/;

async function openBoardWithClaimedPart() {
  const user = await createUser('Ayşe');
  const group = await createGroup(user, { name: 'Aile Hatmi' });
  await claimParts(user, group, [7]);
  const phone = await openPhone({ user });
  await phone.getText('Aile Hatmi').click();
  await phone.getButton('Juz 7, taken by you').waitFor();
  const getServerPart = async (index) => (await getBoard(user, group)).parts[index - 1];
  return { user, group, phone, getServerPart };
}

async function markClaimedPart(phone) {
  await phone.getButton('Juz 7, taken by you').click();
  await phone.getText('Mark read (print)').click();
  await phone.getButton(PENDING_MARK).waitFor();
}

test('acceptance check 11: a mark made in airplane mode syncs on reconnect', async () => {
  const { phone, getServerPart } = await openBoardWithClaimedPart();
  await phone.setOffline(true);
  await markClaimedPart(phone);
  assert.equal((await getServerPart(7)).state, 'claimed');

  await phone.setOffline(false);

  await waitUntil(async () => (await getServerPart(7)).state === 'read');
  await phone.getButton(PENDING_MARK).waitFor({ state: 'hidden' });
});

test('acceptance check 11: a claim in airplane mode is refused', async () => {
  const { phone, getServerPart } = await openBoardWithClaimedPart();
  await phone.setOffline(true);

  await phone.getButton('Juz 5, open').click();

  await phone.getText('Needs connection').waitFor();
  await phone.getButton('Juz 5, open').waitFor();
  assert.equal((await getServerPart(5)).state, 'open');
});

test('a mark survives a cold start on Wi-Fi without the server', async () => {
  const { phone, getServerPart } = await openBoardWithClaimedPart();
  await phone.setServerReachable(false);
  await markClaimedPart(phone);

  await phone.restart();
  await phone.getText('Aile Hatmi').click();
  await phone.getButton(PENDING_MARK).waitFor();
  await phone.setServerReachable(true);

  await waitUntil(async () => (await getServerPart(7)).state === 'read');
});

test('a mark that was not counted is named, also after a restart', async () => {
  const { user, group, phone } = await openBoardWithClaimedPart();
  await phone.setOffline(true);
  await markClaimedPart(phone);
  const member = await createUser('Ali');
  await joinGroup(member, group);
  await releaseParts(user, group, [7]);
  await claimParts(member, group, [7]);

  await phone.setOffline(false);
  await phone.getText('A change was not counted').waitFor();
  await phone.restart();

  await phone.getText(/^Aile Hatmi, Juz 7: your read mark was not counted/).waitFor();
});
