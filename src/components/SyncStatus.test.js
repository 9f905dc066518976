import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../dev/testing/api';
import { renderApp } from '../../dev/testing/renderApp';

const MERGED_REPORT = /^Cuma, Babs 35–36: your read mark was not counted/;

async function renderWithReports() {
  const user = await createUser('Ayşe');
  const reports = [36, 35].map((index) => ({
    id: `report-${index}`,
    messageKey: 'account:sync.markRefused.taken',
    values: { groupName: 'Cuma' },
    reading: { book: 'cevsen', unit: 'bab', indexes: [index] },
  }));
  const queue = { version: 1, userId: user.id, state: { writes: [], reports } };
  await renderApp({ user, storage: { 'halka.queue': queue } });
}

test('says when the phone is offline', async () => {
  const app = await renderApp({ user: await createUser('Ayşe') });

  await app.setConnected(false);

  expect(await screen.findByText('No connection. You can keep reading.')).toBeOnTheScreen();
});

test('names the refused marks of one group in one notice', async () => {
  await renderWithReports();

  expect(await screen.findByText(MERGED_REPORT)).toBeOnTheScreen();
});

test('removes a notice once it is dismissed', async () => {
  await renderWithReports();

  fireEvent.press(await screen.findByText('Got it'));

  await waitFor(() => expect(screen.queryByText(MERGED_REPORT)).toBeNull());
});
