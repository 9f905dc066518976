import { screen, waitFor } from '@testing-library/react-native';

import { createFakeSocket } from '../../../dev/services/fakeSocket';
import {
  callApi,
  claimParts,
  createUser,
  getBoard,
  joinGroup,
  listIndexes,
  markPartsRead,
} from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { describePartState } from './describePartState';

jest.mock('./describePartState', () => ({
  describePartState: jest.fn(jest.requireActual('./describePartState').describePartState),
}));

const OPEN_CEVSEN = { book: 'cevsen', mode: 'open' };

async function openBoard(user, group, options) {
  const app = await renderApp({ user, route: ['Board', { groupId: group.id }], ...options });
  await screen.findByLabelText(/^(Juz|Bab) 30, /);
  return app;
}

function waitForPart(user, group, index, expectedFields) {
  return waitFor(async () =>
    expect((await getBoard(user, group)).parts[index - 1]).toMatchObject(expectedFields),
  );
}

test('claims an open part on a tap', async () => {
  const { member, group } = await createFamily();
  await openBoard(member, group);

  await pressLabel('Juz 5, open');

  await waitForPart(member, group, 5, { state: 'claimed', claimedBy: member.id });
});

test("releases a claim through the toast's Undo", async () => {
  const { member, group } = await createFamily();
  await openBoard(member, group);
  await pressLabel('Juz 5, open');

  await pressText('Undo');

  await waitForPart(member, group, 5, { state: 'open', version: 3 });
});

test("removes a claim's Undo when the Reader opens", async () => {
  const { member, group } = await createFamily();
  await openBoard(member, group);
  await pressLabel('Juz 5, open');

  await pressLabel('Read juz 5');

  expect(screen.queryByText('You took juz 5')).not.toBeOnTheScreen();
});

test('rolls a claim back when another member took the part first', async () => {
  const { admin, member, group } = await createFamily();
  await openBoard(member, group, { services: { createSocket: () => createFakeSocket() } });
  await claimParts(admin, group, [5]);

  await pressLabel('Juz 5, open');

  expect(await screen.findByText('Someone just took this part')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Juz 5, taken by Ayşe')).toBeOnTheScreen();
});

test('refuses a claim while offline', async () => {
  const { member, group } = await createFamily();
  const app = await openBoard(member, group);
  await app.setConnected(false);

  await pressLabel('Juz 5, open');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('renders one cell of 100 for one event', async () => {
  const { admin, member, group } = await createFamily(OPEN_CEVSEN);
  await openBoard(member, group);
  await claimParts(admin, group, [1]);
  await screen.findByLabelText('Bab 1, taken by Ayşe');
  describePartState.mockClear();

  await claimParts(admin, group, [42]);
  await screen.findByLabelText('Bab 42, taken by Ayşe');

  const renderedIndexes = describePartState.mock.calls.map(([, part]) => part.index);
  expect(renderedIndexes).toEqual([42]);
});

test('claims several babs in one action', async () => {
  const { member, group } = await createFamily(OPEN_CEVSEN);
  await openBoard(member, group);
  await pressText('Take several babs');

  await pressText('Take babs 1–5');

  await waitForPart(member, group, 5, { claimedBy: member.id });
});

test("marks all the user's parts read in one action", async () => {
  const { member, group } = await createFamily();
  await claimParts(member, group, [2, 9]);
  await openBoard(member, group);

  await pressText('Mark all read (print)');

  await waitForPart(member, group, 2, { state: 'read', viaPrint: true });
  await waitForPart(member, group, 9, { state: 'read', viaPrint: true });
});

test("undoes the user's read mark", async () => {
  const { member, group } = await createFamily();
  await markPartsRead(member, group, [3]);
  await openBoard(member, group);
  await pressLabel('Juz 3, read by you');

  await pressText('Undo the read mark');

  await waitForPart(member, group, 3, { state: 'claimed' });
});

test("lets the admin reopen another member's part after a confirmation", async () => {
  const { admin, member, group } = await createFamily();
  await claimParts(member, group, [4]);
  await openBoard(admin, group);
  await pressLabel('Juz 4, taken by Ali');
  await pressText('Make it open again');

  await pressLabel('Make it open again');

  await waitForPart(admin, group, 4, { state: 'open' });
});

test("does not offer a member to reopen another member's part", async () => {
  const { admin, member, group } = await createFamily();
  await claimParts(admin, group, [4]);
  await openBoard(member, group);

  await pressLabel('Juz 4, taken by Ayşe');

  expect(screen.getByText('Open the text')).toBeOnTheScreen();
  expect(screen.queryByText('Make it open again')).not.toBeOnTheScreen();
});

test("names a member without a display name by join order in the viewer's language", async () => {
  const { admin, group } = await createFamily();
  const unnamedMember = await createUser('');
  await joinGroup(unnamedMember, group);
  await claimParts(unnamedMember, group, [1]);

  await renderApp({ user: admin, language: 'nl', route: ['Board', { groupId: group.id }] });

  expect(await screen.findByText('Lezer 3')).toBeOnTheScreen();
});

test('rounds the percentage down', async () => {
  const { member, group } = await createFamily();
  await markPartsRead(member, group, listIndexes(1, 29));

  await openBoard(member, group);

  expect(screen.getByText('96%')).toBeOnTheScreen();
});

test('lets the admin start the next round once every part is read', async () => {
  const { admin, group } = await createFamily();
  await markPartsRead(admin, group, listIndexes(1, 30));
  await openBoard(admin, group);
  await pressLabel('New round');

  await pressLabel('Start round 2');

  expect(await screen.findByText('Round 2')).toBeOnTheScreen();
});

test('shows a member the completion without New round', async () => {
  const { admin, member, group } = await createFamily();
  await markPartsRead(admin, group, listIndexes(1, 30));

  await openBoard(member, group);

  expect(screen.getByText('The hatim is complete')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New round')).not.toBeOnTheScreen();
});

test('tells a member who is removed while the board is open', async () => {
  const { admin, member, group } = await createFamily();
  await openBoard(member, group);

  await callApi(admin, 'DELETE', `/api/groups/${group.id}/members/${member.id}`);

  expect(await screen.findByText('You are no longer in this group')).toBeOnTheScreen();
});
