import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openInvite() {
  const { admin, group } = await createFamily();
  return { group, app: await renderApp({ user: admin, route: ['Invite', { groupId: group.id }] }) };
}

test('shares a message with the link', async () => {
  const { app, group } = await openInvite();

  await pressLabel('Share invitation');

  expect(app.services.sharing.calls).toEqual([
    { type: 'text', text: expect.stringContaining(group.inviteUrl) },
  ]);
});

test('copies the code', async () => {
  const { group } = await openInvite();

  await pressText('Copy the code');

  await screen.findByText('Copied');
  expect(await Clipboard.getStringAsync()).toBe(group.inviteCode);
});
