import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/api';
import { pressLabel } from '../../../dev/testing/interactions';
import {
  listPositionIds,
  readBabs,
  readJuz,
  renderReader,
  storePosition,
} from '../../../dev/testing/readerFixtures';

const waitForPositions = (user, expectedIds) =>
  waitFor(async () => expect(await listPositionIds(user)).toEqual(expectedIds));

async function reopenReader({ navigate }, reading, params) {
  await pressLabel('Back');
  await navigate('Reader', { reading, source: { type: 'library' }, ...params });
}

test('syncs the position on every page change', async () => {
  const { user } = await renderReader(readJuz(7));

  await pressLabel('Next page');
  await waitForPositions(user, ['quran:juz7:p2']);
  await pressLabel('Next page');

  await waitForPositions(user, ['quran:juz7:p3']);
});

test('opens at the position from another phone', async () => {
  const user = await createUser('Ayşe');
  await storePosition(user, 'quran:juz7:p3');

  await renderReader(readJuz(7), { user });

  expect(await screen.findByText('Juz 7 · page 3 of 21')).toBeOnTheScreen();
});

test('two parts of one book keep their own pages', async () => {
  const app = await renderReader(readJuz(7));
  await pressLabel('Next page');
  await reopenReader(app, readJuz(9));
  await waitForPositions(app.user, ['quran:juz9:p1']);

  await reopenReader(app, readJuz(7));

  expect(screen.getByText('Juz 7 · page 2 of 21')).toBeOnTheScreen();
});

test('a lookup does not move the position', async () => {
  const app = await renderReader(readJuz(7), { source: { type: 'lookup' } });
  await pressLabel('Next page');

  // The queue keeps its order, so a Qur'an position would reach the server before this one.
  await reopenReader(app, readBabs(12));

  await waitForPositions(app.user, ['cevsen:bab12']);
});

test('sends the position reached offline on reconnect', async () => {
  const { user, setConnected } = await renderReader(readJuz(7));
  await setConnected(false);
  await pressLabel('Next page');

  await setConnected(true);

  await waitForPositions(user, ['quran:juz7:p2']);
});
