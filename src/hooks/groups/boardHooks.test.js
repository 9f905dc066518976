import { act, waitFor } from '@testing-library/react-native';

import { createFakeSocket } from '../../../dev/services/fakeSocket';
import { getCachedBoard } from '../../sync/groupCache';
import {
  callApi,
  claimParts,
  createGroup,
  createUser,
  getBoard,
  joinGroup,
  markPartsRead,
  releaseParts,
} from '../../../dev/testing/api';
import { renderHookOnPhone } from '../../../dev/testing/renderHookOnPhone';
import { sendRequest, startPhone } from '../../../dev/testing/testPhone';
import { useBoardQuery } from './useBoardQuery';
import { useClaimPartsMutation } from './useClaimPartsMutation';
import { useGroupsQuery } from './useGroupsQuery';
import { usePartMarks } from './usePartMarks';
import { useReleasePartMutation } from './useReleasePartMutation';

let user, member, group, groupId, phone, socket;

const waitForFetches = () => waitFor(() => expect(phone.runtime.queryClient.isFetching()).toBe(0));
const getServerPart = async (index) => (await getBoard(user, group)).parts[index - 1];

async function renderBoardHooks() {
  const result = renderHookOnPhone(phone, () => ({
    query: useBoardQuery(groupId),
    claim: useClaimPartsMutation().mutateAsync,
    release: useReleasePartMutation().mutateAsync,
    ...usePartMarks(),
  }));
  await waitFor(() => expect(result.current.query.data).toBeDefined());
  await waitForFetches();
  const getParts = () => result.current.query.data.parts;
  return { ...result.current, getParts, getPart: (index) => getParts()[index - 1] };
}

/** Returns a fault that holds the server's response until `resume` is called. */
function createDelayedResponse() {
  const delay = {};
  const resumed = new Promise((resolve) => (delay.resume = resolve));
  delay.received = new Promise((resolve) => {
    delay.fault = (config) =>
      sendRequest(config).finally(() => {
        resolve();
        return resumed;
      });
  });
  return delay;
}

beforeEach(async () => {
  [user, member] = [await createUser('Ayşe'), await createUser('Ali')];
  group = await createGroup(user);
  groupId = group.id;
  await joinGroup(member, group);
  socket = createFakeSocket();
  phone = await startPhone({ user, createSocket: () => socket });
});

test('an event replaces one part object, also while a mark is queued', async () => {
  const board = await renderBoardHooks();
  await claimParts(member, group, [5]);
  phone.setConnected(false);
  await act(() => board.markPartsRead({ groupId, parts: [board.getPart(7)] }));
  const previousParts = board.getParts();

  socket.receiveEvent('part:changed', { ...(await getServerPart(5)), groupId });

  await waitFor(() => expect(board.getPart(5).state).toBe('claimed'));
  expect(board.getParts().filter((part) => !previousParts.includes(part))).toHaveLength(1);
});

test('a slow fetch does not overwrite a newer event', async () => {
  const board = await renderBoardHooks();
  const delay = createDelayedResponse();
  phone.readFault = delay.fault;
  const refetch = board.query.refetch();
  await delay.received;
  await claimParts(member, group, [5]);
  socket.receiveEvent('part:changed', { ...(await getServerPart(5)), groupId });

  delay.resume();

  expect((await refetch).data.parts[4].claimedBy).toBe(member.id);
});

test('a reconnect refetches what was missed', async () => {
  const board = await renderBoardHooks();
  await claimParts(member, group, [5]);

  socket.dropConnection();

  await waitFor(() => expect(board.getPart(5).claimedBy).toBe(member.id));
});

test('a lost claim shows at once and then rolls back to the winner', async () => {
  const board = await renderBoardHooks();
  await claimParts(member, group, [5]);
  const delay = createDelayedResponse();
  phone.writeFaults.push(delay.fault);

  const claim = board.claim({ groupId, parts: [board.getPart(5)] });
  await waitFor(() => expect(board.getPart(5).claimedBy).toBe(user.id));
  delay.resume();

  await expect(claim).rejects.toMatchObject({ code: 'part_taken' });
  await waitFor(() => expect(board.getPart(5).claimedBy).toBe(member.id));
});

test('a claim with a stale version says that someone took the part', async () => {
  const board = await renderBoardHooks();
  await claimParts(member, group, [5]);
  await releaseParts(member, group, [5]);

  const error = await act(() =>
    board.claim({ groupId, parts: [board.getPart(5)] }).catch((cause) => cause),
  );

  expect(error.code).toBe('part_taken');
});

test('an offline claim is refused', async () => {
  const board = await renderBoardHooks();
  phone.setConnected(false);

  const claim = board.claim({ groupId, parts: [board.getPart(5)] });

  await expect(claim).rejects.toMatchObject({ code: 'needs_connection' });
});

test('Undo releases a claim that is still in flight', async () => {
  const board = await renderBoardHooks();
  const part = board.getPart(5);

  await Promise.all([board.claim({ groupId, parts: [part] }), board.release({ groupId, part })]);

  expect(await getServerPart(5)).toMatchObject({ state: 'open', version: part.version + 2 });
});

test("an admin's Undo of a lost claim leaves the winner's part", async () => {
  const board = await renderBoardHooks();
  const part = board.getPart(5);
  await claimParts(member, group, [5]);

  await Promise.allSettled([
    board.claim({ groupId, parts: [part] }),
    board.release({ groupId, part }),
  ]);

  expect((await getServerPart(5)).claimedBy).toBe(member.id);
});

test('a mark counts when its claim is still in flight', async () => {
  const board = await renderBoardHooks();
  const parts = [board.getPart(5)];

  await Promise.all([board.claim({ groupId, parts }), board.markPartsRead({ groupId, parts })]);
  await phone.drainQueue();

  expect((await getServerPart(5)).state).toBe('read');
});

test('a mark on the board resets a counter from another phone', async () => {
  await callApi(user, 'PUT', '/api/counters/quran:1:1', { count: 2, target: 3 });
  const board = await renderBoardHooks();

  await act(() => board.markPartsRead({ groupId, parts: [board.getPart(1)] }));
  await act(phone.drainQueue);

  expect(await callApi(user, 'GET', '/api/counters')).toMatchObject([{ count: 0 }]);
});

test('a burst of events refetches the group list once', async () => {
  const result = renderHookOnPhone(phone, useGroupsQuery);
  await waitFor(() => expect(socket.emittedEvents).toHaveLength(1));
  await waitForFetches();
  await claimParts(member, group, [1, 2, 3]);
  const { parts } = await getBoard(user, group);
  phone.requests.length = 0;

  parts.forEach((part) => socket.receiveEvent('part:changed', { ...part, groupId }));

  await waitFor(() => expect(result.current.data[0].claimedCount).toBe(3));
  expect(phone.requests).toEqual(['GET /api/groups']);
});

test("the group list caches the board that holds the user's parts", async () => {
  await claimParts(user, group, [7]);

  renderHookOnPhone(phone, useGroupsQuery);

  await waitFor(() => expect(getCachedBoard(phone.runtime.queryClient, groupId)).toBeDefined());
});

test('the group list replaces a cached board that lacks an undo from another phone', async () => {
  await markPartsRead(user, group, [7]);
  await phone.loadBoard(group);
  const { id, version } = await getServerPart(7);
  await callApi(user, 'POST', `/api/parts/${id}/undo`, { version });

  renderHookOnPhone(phone, useGroupsQuery);

  await waitFor(() => expect(phone.getPart(group, 7).state).toBe('claimed'));
});

test('the group list caches the board of a Hizb group', async () => {
  const plan = { hizbPlanDays: 7, hizbStartDate: '2026-03-01' };
  const { id } = await createGroup(user, { book: 'hizb', mode: 'perMember', ...plan });

  renderHookOnPhone(phone, useGroupsQuery);

  await waitFor(() => expect(getCachedBoard(phone.runtime.queryClient, id)).toBeDefined());
});
