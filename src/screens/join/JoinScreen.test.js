import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { i18n } from '../../i18n';
import { createUser, getBoard } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, typeInto } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openJoin({ displayName = 'Fatma', ...options } = {}) {
  const family = await createFamily();
  const user = await createUser(displayName);
  return { ...family, user, app: await renderApp({ user, route: ['Join'], ...options }) };
}

const findPreview = () => screen.findByText('2 members');

test('joins with a code typed in lower case with a space', async () => {
  const { app, group } = await openJoin();
  await typeInto('Code', group.inviteCode.toLowerCase().replace(/^.../, '$& '));
  await findPreview();

  await pressLabel('Join group');

  await waitFor(() =>
    expect(app.getRoute()).toMatchObject({ name: 'Board', params: { groupId: group.id } }),
  );
});

test.each(['tr', 'en', 'nl'])('finds the code in a pasted %s invitation', async (lng) => {
  const { group } = await openJoin();
  const values = { name: 'CEVSEN 2027AB', code: group.inviteCode, url: group.inviteUrl };
  await Clipboard.setStringAsync(i18n.t('groups:invite.message', { lng, ...values }));

  await pressLabel('Paste');

  await findPreview();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue(group.inviteCode);
});

test('shows "Code not found" for an unknown code', async () => {
  await openJoin();

  await typeInto('Code', 'ZZZZZ9');

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});

test('explains text that holds no code', async () => {
  await openJoin();

  await typeInto('Code', 'good morning everyone');

  expect(await screen.findByText(/There is no code in this/)).toBeOnTheScreen();
});

test('saves the name that a user without one enters while joining', async () => {
  const { admin, group } = await openJoin({ displayName: '' });
  await typeInto('Code', group.inviteCode);
  await typeInto('Your name', 'Zeynep');

  await pressLabel('Join group');

  await waitFor(async () =>
    expect((await getBoard(admin, group)).members[2]?.displayName).toBe('Zeynep'),
  );
});

test('offers a member to open the group', async () => {
  const { member, group } = await createFamily();

  await renderApp({ user: member, route: ['Join', { code: group.inviteCode }] });

  expect(await screen.findByLabelText('Open group')).toBeOnTheScreen();
});

test('opens the preview from a link that started the app', async () => {
  const { group } = await createFamily();

  await renderApp({ user: await createUser('Fatma'), initialUrl: `halka://j/${group.inviteCode}` });

  expect(await findPreview()).toBeOnTheScreen();
});

test('opens the preview from a link while the app runs', async () => {
  const { app, group } = await openJoin();

  await app.openLink(group.inviteUrl);

  expect(await findPreview()).toBeOnTheScreen();
});

test('joins from a link that opened above an edited form', async () => {
  const { app, group } = await openJoin({ route: ['CreateGroup'] });
  await typeInto('Group name', 'Draft');
  await app.openLink(group.inviteUrl);
  await findPreview();

  await pressLabel('Join group');

  await waitFor(() => expect(app.getRoute().name).toBe('Board'));
});

describe('scanner', () => {
  async function scanText(app, text) {
    await pressLabel('Scan QR code');
    await screen.findByTestId('qr-scanner');
    await act(async () => app.services.camera.emitScan(text));
  }

  test('opens the preview of a scanned invitation', async () => {
    const { app, group } = await openJoin();

    await scanText(app, group.inviteUrl);

    expect(await findPreview()).toBeOnTheScreen();
  });

  test('rejects a QR code that is not an invitation', async () => {
    const { app } = await openJoin();

    await scanText(app, 'https://shop.example/AB12CD');

    expect(screen.getByText('This QR code is not a Halka invitation.')).toBeOnTheScreen();
  });

  test('points to the phone settings when the camera is denied', async () => {
    await openJoin({ permissions: { camera: 'denied' } });

    await pressLabel('Scan QR code');

    expect(await screen.findByLabelText('Open phone settings')).toBeOnTheScreen();
  });

  test('starts the camera on return from the phone settings', async () => {
    const { app } = await openJoin({ permissions: { camera: 'denied' } });
    await pressLabel('Scan QR code');
    await screen.findByLabelText('Open phone settings');
    app.services.camera.permission = 'granted';

    await app.setAppState('active');

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });
});
