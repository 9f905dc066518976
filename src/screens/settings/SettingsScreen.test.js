import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { callApi, createGroup, createUser, sendRequest } from '../../../dev/testing/api';
import { pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { darkColors } from '../../theme/colors';
import { formatRecoveryCode } from '../../utils/codes';

const TIP = /^Save your recovery code/;

let user;

const renderSettings = (options) => renderApp({ user, route: ['Settings'], ...options });
const waitForProfile = (expected) =>
  waitFor(async () => expect(await callApi(user, 'GET', '/api/users/me')).toMatchObject(expected));

beforeEach(async () => {
  user = await createUser('Ayşe');
});

test('saves a name offline and sends it on reconnect', async () => {
  const app = await renderSettings();
  await app.setConnected(false);
  await pressText('Change your name');

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ayşe Yılmaz');
  await pressText('Save');

  expect(await screen.findByText('Ayşe Yılmaz')).toBeOnTheScreen();
  await app.setConnected(true);
  await waitForProfile({ displayName: 'Ayşe Yılmaz' });
});

test('changes the language on the phone and the server', async () => {
  await renderSettings();

  await pressText('Nederlands');

  expect(await screen.findByText('Instellingen')).toBeOnTheScreen();
  await waitForProfile({ language: 'nl' });
});

test('applies the dark theme', async () => {
  await renderSettings();

  await pressText('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: darkColors.text });
});

test('turns tips off', async () => {
  await renderSettings({ showTips: true });

  fireEvent(screen.getByLabelText('Show tips'), 'valueChange', false);

  expect(screen.queryByText(TIP)).toBeNull();
});

test('shows a dismissed tip again after a reset', async () => {
  await renderSettings({ showTips: true });
  await pressText('Got it');

  await pressText('Show all tips again');

  expect(screen.getByText(TIP)).toBeOnTheScreen();
});

test('copies the recovery code', async () => {
  await renderSettings();
  await pressText('Recovery code');

  await pressText('Copy');

  expect(await Clipboard.getStringAsync()).toBe(formatRecoveryCode(user.recoveryCode));
});

test('Delete my data erases the user, the storage and the reminders', async () => {
  await createGroup(user);
  const { services } = await renderSettings();
  await services.notifier.scheduleReminder({ book: 'cevsen', time: '20:00' });
  await pressText('Delete my data');

  await pressText('Delete everything');

  await screen.findByText('Get started');
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(user.id);
  expect(services.notifier.listReminders()).toEqual([]);
  expect((await sendRequest(user, 'GET', '/api/users/me')).status).toBe(401);
});

test('Delete my data needs a connection', async () => {
  const app = await renderSettings();
  await app.setConnected(false);
  await pressText('Delete my data');

  await pressText('Delete everything');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
