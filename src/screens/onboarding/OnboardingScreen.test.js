import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { sendRequest } from '../../../dev/testing/api';
import { pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { parseRecoveryCode } from '../../utils/codes';

async function openNameStep() {
  const app = await renderApp();
  await pressText('Get started');
  await pressText('Next');
  return app;
}

async function openRecoveryCodeStep(displayName = '') {
  const app = await openNameStep();
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressText('Next');
  await screen.findByText('Your recovery code');
  return app;
}

test('switches language as soon as one is chosen', async () => {
  await renderApp();
  await pressText('Get started');

  await pressText('Türkçe');

  expect(await screen.findByText('Dilinizi seçin')).toBeOnTheScreen();
});

test('opens the privacy text before anything is stored', async () => {
  const app = await openNameStep();

  await pressText('Privacy');

  expect(app.getRoute().name).toBe('Privacy');
});

test('refuses a name that is too long', async () => {
  await openNameStep();

  fireEvent.changeText(screen.getByLabelText('Your name'), 'a'.repeat(31));
  await pressText('Next');

  expect(await screen.findByText('Use 30 characters or fewer.')).toBeOnTheScreen();
});

test('reaches Home with no connection and no name', async () => {
  const app = await openRecoveryCodeStep();
  await app.setConnected(false);

  await pressText('Start');

  expect(await screen.findByText('Selam')).toBeOnTheScreen();
});

test('registers the trimmed name under the code that was shown', async () => {
  await openRecoveryCodeStep('  Ayşe ');
  await pressText('Copy');
  const recoveryCode = await Clipboard.getStringAsync();

  await pressText('Start');

  await screen.findByText('Read together, finish together');
  await waitFor(
    async () => {
      const client = { apiUrl: process.env.TEST_API_URL };
      const { body } = await sendRequest(client, 'POST', '/api/tokens', { recoveryCode });
      expect(body.user?.displayName).toBe('Ayşe');
    },
    { interval: 500 },
  );
});

test('shares a message from which the code can be read back', async () => {
  const { services } = await openRecoveryCodeStep();
  await pressText('Copy');

  await pressText('Share');

  const copiedCode = (await Clipboard.getStringAsync()).replaceAll('-', '');
  expect(parseRecoveryCode(services.sharing.calls[0].text)).toBe(copiedCode);
});
