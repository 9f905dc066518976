import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBoard } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText, typeInto } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSettings(role = 'admin') {
  const family = await createFamily();
  const app = await renderApp({
    user: family[role],
    route: ['GroupSettings', { groupId: family.group.id }],
  });
  const waitForGroup = (expectedFields) =>
    waitFor(async () =>
      expect((await getBoard(family.admin, family.group)).group).toMatchObject(expectedFields),
    );
  return { ...family, app, waitForGroup };
}

test('renames the group', async () => {
  const { waitForGroup } = await openSettings();
  await pressText('Rename group');
  await typeInto('Group name', 'Ramazan Hatmi');

  await pressLabel('Save');

  await waitForGroup({ name: 'Ramazan Hatmi' });
});

test('makes the group public', async () => {
  const { waitForGroup } = await openSettings();

  fireEvent(await screen.findByLabelText('Public group'), 'valueChange', true);

  await waitForGroup({ isPublic: true });
});

test('replaces the invite code', async () => {
  const { group, waitForGroup } = await openSettings();
  await pressText('Replace the invite code');

  await pressLabel('Replace code');

  await waitForGroup({ inviteCode: expect.not.stringMatching(group.inviteCode) });
});

test('transfers admin rights', async () => {
  const { member, waitForGroup } = await openSettings();
  await pressText('Ali');
  await pressText('Make admin');

  await pressLabel('Make admin');

  await waitForGroup({ adminId: member.id });
});

test('removes a member', async () => {
  await openSettings();
  await pressText('Ali');
  await pressText('Remove from group');

  await pressLabel('Remove from group');

  expect(await screen.findByLabelText('1 member')).toBeOnTheScreen();
});

test('names the successor before the admin leaves', async () => {
  await openSettings();

  await pressText('Leave group');

  expect(screen.getByText(/Ali becomes the admin/)).toBeOnTheScreen();
});

test('returns to Home after leaving', async () => {
  const { app } = await openSettings('member');
  await pressText('Leave group');

  await pressLabel('Leave group');

  await waitFor(() => expect(app.getRoute().name).toBe('Home'));
});

test("hides the admin's settings from a member", async () => {
  await openSettings('member');

  await screen.findByText('Leave group');

  expect(screen.queryByText('Rename group')).not.toBeOnTheScreen();
});
