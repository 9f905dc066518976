import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createGroup, createUser, sendRequest } from '../../../dev/testing/api';
import { pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { formatRecoveryCode } from '../../utils/codes';

const getUserStatus = async (user) => (await sendRequest(user, 'GET', '/api/users/me')).status;

async function submitCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Recovery code'), text);
  await pressText('Restore');
}

async function createUserWithGroup(name, profile) {
  const user = await createUser('Ayşe', profile);
  await createGroup(user, { name });
  return user;
}

test('restores groups and language at first launch from a pasted message', async () => {
  const user = await createUserWithGroup('Aile Hatmi', { language: 'tr' });
  await Clipboard.setStringAsync(`Kodum:\n${formatRecoveryCode(user.recoveryCode)}\nSakla`);
  await renderApp();
  await pressText('I have a recovery code');

  await pressText('Paste');
  await screen.findByDisplayValue(formatRecoveryCode(user.recoveryCode));
  await pressText('Restore');

  expect(await screen.findByText('Aile Hatmi')).toBeOnTheScreen();
  expect(screen.getByText('Tekrar hoş geldiniz. Verileriniz geri yüklendi.')).toBeOnTheScreen();
});

test.each([
  ['7K10', /^A recovery code has 20 letters/],
  ['7K10MP', /^That looks like an invite code/],
  ['7K10-MPQR-2345-6789-WWWW', /^Code not found/],
])('names what is wrong with "%s" and stays on the screen', async (text, message) => {
  await renderApp({ user: await createUser('Ayşe'), route: ['Restore'] });

  await submitCode(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("refuses the phone's own code", async () => {
  const user = await createUser('Ayşe');
  await renderApp({ user, route: ['Restore'] });

  await submitCode(user.recoveryCode);

  expect(await screen.findByText('This phone already uses this code.')).toBeOnTheScreen();
});

describe('on a phone that has a group', () => {
  let currentUser;

  beforeEach(async () => {
    currentUser = await createUserWithGroup('Current group');
    const restoredUser = await createUserWithGroup('Restored group');
    await renderApp({ user: currentUser, route: ['Restore'] });
    await submitCode(restoredUser.recoveryCode);
  });

  test('keeps the current identity when its code was saved', async () => {
    await pressText('I saved the code, continue');

    await screen.findByText('Restored group');
    expect(screen.queryByText('Current group')).toBeNull();
    expect(await getUserStatus(currentUser)).toBe(200);
  });

  test('deletes the current identity after a confirmation', async () => {
    await pressText('Delete them instead');
    await pressText('Delete and restore');

    await screen.findByText('Restored group');
    expect(await getUserStatus(currentUser)).toBe(401);
  });
});
