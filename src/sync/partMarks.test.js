import { waitFor } from '@testing-library/react-native';

import {
  callApi,
  claimParts,
  createGroup,
  createUser,
  getBoard,
  joinGroup,
  listIndexes,
  markPartsRead,
  releaseParts,
  startNextRound,
} from '../../dev/testing/api';
import { FAULTS, startPhone } from '../../dev/testing/testPhone';

let admin, user, group, phone;

const getServerPart = async (index) => (await getBoard(admin, group)).parts[index - 1];
const listReportKeys = () => phone.getQueue().reports.map(({ messageKey }) => messageKey);

beforeEach(async () => {
  [admin, user] = [await createUser('Ali'), await createUser('Ayşe')];
  group = await createGroup(admin);
  await joinGroup(user, group);
  await claimParts(user, group, [7, 8]);
  phone = await startPhone({ user });
  // A start-up response that arrived during a test would put the phone back online.
  await phone.runtime.account.refreshProfile();
  await phone.loadBoard(group);
});

async function markOffline(...indexes) {
  phone.setConnected(false);
  for (const index of indexes) await phone.markPart(group, index);
}

async function markWithFault(fault) {
  phone.writeFaults.push(fault);
  await phone.markPart(group, 7);
  await phone.runtime.queue.flush();
}

test('shows a queued mark as pending after a cold start with no connection', async () => {
  await markOffline(7);

  await phone.restart();

  expect(phone.getPart(group, 7)).toMatchObject({ state: 'read', isPending: true });
});

test('keeps a queued mark visible when the board is refetched', async () => {
  await markWithFault(FAULTS.serverError);

  phone.writeFaults.push(FAULTS.serverError, FAULTS.serverError, FAULTS.serverError);
  await phone.loadBoard(group);

  expect(phone.getPart(group, 7)).toMatchObject({ state: 'read', isPending: true });
});

test('counts a network without the server as offline, and recovers by itself', async () => {
  phone.readFault = FAULTS.timeoutBeforeCommit;
  await markWithFault(FAULTS.timeoutBeforeCommit);
  expect(phone.runtime.connection.isOnline()).toBe(false);

  phone.readFault = null;

  await waitFor(() => expect(phone.getQueue().writes).toEqual([]), { timeout: 15000 });
  expect((await getServerPart(7)).state).toBe('read');
});

test('an undo wins over a mark that timed out after its commit', async () => {
  await markWithFault(FAULTS.timeoutAfterCommit);
  phone.setConnected(false);

  await phone.markPart(group, 7, 'undo');
  await phone.drainQueue();

  expect((await getServerPart(7)).state).toBe('claimed');
  expect(listReportKeys()).toEqual([]);
});

test("an undo of a lost mark leaves the other phone's later mark", async () => {
  await markWithFault(FAULTS.timeoutBeforeCommit);
  phone.setConnected(false);
  await phone.markPart(group, 7, 'undo');
  await markPartsRead(user, group, [7]);

  await phone.drainQueue();

  expect((await getServerPart(7)).state).toBe('read');
});

test("a late mark leaves the other phone's newer undo", async () => {
  await markOffline(7);
  await markPartsRead(user, group, [7]);
  const { id, version } = await getServerPart(7);
  await callApi(user, 'POST', `/api/parts/${id}/undo`, { version });

  await phone.drainQueue();

  expect((await getServerPart(7)).state).toBe('claimed');
  expect(listReportKeys()).toEqual(['account:sync.markRefused.changed']);
});

test('a late mark counts on a part that was reopened and is still open', async () => {
  await markOffline(7);
  await releaseParts(admin, group, [7]);

  await phone.drainQueue();

  expect(await getServerPart(7)).toMatchObject({ state: 'read', claimedBy: user.id });
});

test('names the mark on a part that someone else has, and sends the next', async () => {
  await markOffline(7, 8);
  await releaseParts(admin, group, [7]);
  await claimParts(admin, group, [7]);

  await phone.drainQueue();

  expect(phone.getQueue().reports).toMatchObject([
    {
      messageKey: 'account:sync.markRefused.taken',
      values: { groupName: group.name },
      reading: { unit: 'juz', indexes: [7] },
    },
  ]);
  expect((await getServerPart(8)).state).toBe('read');
});

test('reports a mark whose round is over', async () => {
  await markOffline(7);
  await releaseParts(admin, group, [7, 8]);
  await markPartsRead(admin, group, listIndexes(1, 30));
  await startNextRound(admin, group);

  await phone.drainQueue();

  expect(listReportKeys()).toEqual(['account:sync.markRefused.roundEnded']);
});

test('reports a mark whose membership is gone', async () => {
  await markOffline(7);
  await callApi(admin, 'DELETE', `/api/groups/${group.id}/members/${user.id}`);

  await phone.drainQueue();

  expect(listReportKeys()).toEqual(['account:sync.markRefused.notMember']);
});

test('reports a mark on a part that was reopened and claimed again since', async () => {
  await markOffline(7);
  await releaseParts(admin, group, [7]);
  await claimParts(user, group, [7]);

  await phone.drainQueue();

  expect(listReportKeys()).toEqual(['account:sync.markRefused.changed']);
});
