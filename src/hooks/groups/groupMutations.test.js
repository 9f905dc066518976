import { act } from '@testing-library/react-native';

import { callApi, getBoard, listIndexes, markPartsRead } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { renderHookOnPhone } from '../../../dev/testing/renderHookOnPhone';
import { FAULTS, sendRequest, startPhone } from '../../../dev/testing/testPhone';
import { useCreateGroupMutation } from './useCreateGroupMutation';
import { useLeaveGroupMutation } from './useLeaveGroupMutation';
import { useRedistributeRoundMutation } from './useRedistributeRoundMutation';
import { useStartRoundMutation } from './useStartRoundMutation';

const NEW_GROUP = { name: 'Cuma', book: 'quran', mode: 'open', isPublic: false };

let admin, group, phone;

async function startAdminPhone(groupSettings) {
  ({ admin, group } = await createFamily(groupSettings));
  phone = await startPhone({ user: admin });
  await phone.runtime.account.refreshProfile();
  await phone.loadBoard(group);
}

/** Returns a function that runs the mutation and resolves to its result or its error. */
function renderMutation(useMutationHook) {
  const result = renderHookOnPhone(phone, () => useMutationHook());
  return (variables) => act(() => result.current.mutateAsync(variables).catch((error) => error));
}

/** Marks a part, and has the server fail the first `failureCount` attempts to send the mark. */
async function markWithFailures(index, failureCount) {
  const failMark = (config) =>
    config.url.endsWith('/read') ? FAULTS.serverError(config) : sendRequest(config);
  phone.writeFaults.push(...Array(failureCount).fill(failMark));
  await phone.markPart(group, index);
  await phone.runtime.queue.flush();
}

test('a repeat after a timeout does not create a second group', async () => {
  await startAdminPhone();
  const createGroup = renderMutation(useCreateGroupMutation);
  phone.writeFaults.push(FAULTS.timeoutAfterCommit);

  await createGroup(NEW_GROUP);
  await createGroup(NEW_GROUP);

  expect(await callApi(admin, 'GET', '/api/groups')).toHaveLength(2);
});

test('a form that was changed after a timeout creates the group that it shows', async () => {
  await startAdminPhone();
  const createGroup = renderMutation(useCreateGroupMutation);
  phone.writeFaults.push(FAULTS.timeoutAfterCommit);

  await createGroup({ ...NEW_GROUP, isPublic: true });

  expect(await createGroup(NEW_GROUP)).toMatchObject(NEW_GROUP);
});

test('leaving is refused while a mark is unsent', async () => {
  await startAdminPhone();
  const leaveGroup = renderMutation(useLeaveGroupMutation);
  await markWithFailures(7, 5);

  expect(await leaveGroup({ groupId: group.id })).toMatchObject({ code: 'writes_unsent' });
});

test('a redistribution is refused while a mark is unsent', async () => {
  await startAdminPhone({ book: 'cevsen', mode: 'equal', expectedMembers: 1 });
  const redistribute = renderMutation(useRedistributeRoundMutation);
  await markWithFailures(100, 5);

  const result = await redistribute({ roundId: group.currentRoundId });

  expect(result).toMatchObject({ code: 'writes_unsent' });
});

test('the next round starts although the last mark was still queued', async () => {
  await startAdminPhone();
  await markPartsRead(admin, group, listIndexes(1, 29));
  const startRound = renderMutation(useStartRoundMutation);
  await markWithFailures(30, 1);

  await startRound({ groupId: group.id, currentRoundId: group.currentRoundId });

  expect((await getBoard(admin, group)).round.number).toBe(2);
});
