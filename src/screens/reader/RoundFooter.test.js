import { screen, waitFor } from '@testing-library/react-native';

import {
  claimParts,
  createUser,
  getBoard,
  joinGroup,
  releaseParts,
} from '../../../dev/testing/api';
import { pressLabel } from '../../../dev/testing/interactions';
import { claimReading, readBabs, readJuz, renderReader } from '../../../dev/testing/readerFixtures';

async function renderRound(reading, startPageId) {
  const { user, group, source } = await claimReading(reading);
  const app = await renderReader(reading, { user, source, startPageId });
  await screen.findByLabelText(/^Mark read: /);
  const waitForReadIndexes = (expectedIndexes) =>
    waitFor(async () => {
      const { parts } = await getBoard(user, group);
      const readParts = parts.filter(({ state }) => state === 'read');
      expect(readParts.map(({ index }) => index)).toEqual(expectedIndexes);
    });
  return { ...app, group, waitForReadIndexes };
}

test('one tap marks a juz read', async () => {
  const { waitForReadIndexes } = await renderRound(readJuz(7));

  await pressLabel('Mark read: Juz 7');

  expect(await screen.findByText('Juz 7 marked read')).toBeOnTheScreen();
  await waitForReadIndexes([7]);
});

test('Undo returns the part to unread', async () => {
  const { waitForReadIndexes } = await renderRound(readJuz(7));
  await pressLabel('Mark read: Juz 7');
  await waitForReadIndexes([7]);

  await pressLabel('Undo');

  await waitForReadIndexes([]);
});

test('a reader who stops halfway marks the babs reached', async () => {
  const { waitForReadIndexes } = await renderRound(readBabs(35, 36, 37, 38), 'cevsen:bab36');

  await pressLabel('Mark read: Babs 35–36');

  await waitForReadIndexes([35, 36]);
});

test('the next page offers only the babs still unread', async () => {
  await renderRound(readBabs(35, 36, 37, 38), 'cevsen:bab36');
  await pressLabel('Mark read: Babs 35–36');
  await screen.findByText('Babs 35–36 marked read');

  await pressLabel('Next page');

  expect(screen.getByLabelText('Mark read: Bab 37')).toBeOnTheScreen();
});

test('marks the babs chosen in the sheet', async () => {
  const { waitForReadIndexes } = await renderRound(readBabs(2, 5, 8));
  await pressLabel('Choose');
  await pressLabel('Bab 8');

  await pressLabel('Mark read: Babs 2, 8');

  await waitForReadIndexes([2, 8]);
});

test('says that an offline mark is saved, and sends it on reconnect', async () => {
  const { setConnected, waitForReadIndexes } = await renderRound(readJuz(7));
  await setConnected(false);
  await pressLabel('Mark read: Juz 7');
  await screen.findByText('Saved. Your group sees it once you are online.');

  await setConnected(true);

  await waitForReadIndexes([7]);
});

test('says so when another member has taken the part', async () => {
  const reading = readJuz(7);
  const { user, group, source } = await claimReading(reading);
  const member = await createUser('Ali');
  await joinGroup(member, group);
  await releaseParts(user, group, [7]);
  await claimParts(member, group, [7]);

  await renderReader(reading, { user, source });

  expect(await screen.findByText(/Another member has this part now/)).toBeOnTheScreen();
});
