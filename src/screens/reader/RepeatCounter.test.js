import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { createUser } from '../../../dev/testing/api';
import { pressLabel } from '../../../dev/testing/interactions';
import {
  claimReading,
  listCounters,
  readBabs,
  readPages,
  readPortions,
  renderReader,
  storeCounter,
} from '../../../dev/testing/readerFixtures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const PASSAGE_ID = 'quran:1:5';

async function renderCounter(count, target) {
  const user = await createUser('Ayşe');
  await storeCounter(user, PASSAGE_ID, count, target);
  const app = await renderReader(readPages(1), { user });
  await screen.findByText(`${count} / ${target}`);
  return app;
}

async function openCounterForm() {
  fireEvent(screen.getByTestId(`verse-${PASSAGE_ID}`), 'longPress');
  await pressLabel('Counter');
}

function tapRing(tapCount) {
  const ring = screen.getByLabelText(/^Count one/);
  for (let tap = 0; tap < tapCount; tap += 1) fireEvent.press(ring);
}

const waitForCounters = (user, expectedCounters) =>
  waitFor(async () => expect(await listCounters(user)).toEqual(expectedCounters));

beforeEach(() => jest.clearAllMocks());

test('counts every one of several rapid taps and syncs the total', async () => {
  const { user } = await renderCounter(0, 33);

  tapRing(5);

  await waitForCounters(user, [{ passageId: PASSAGE_ID, count: 5, target: 33 }]);
});

test('stops at the target', async () => {
  await renderCounter(1, 3);

  tapRing(4);

  expect(await screen.findByLabelText('Complete. 3 of 3')).toBeDisabled();
});

test('gives a light haptic per count and a success haptic at the target', async () => {
  await renderCounter(0, 3);

  tapRing(3);

  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(2);
});

test('does not go below zero', async () => {
  const { user } = await renderCounter(1, 3);
  const button = screen.getByLabelText('One less');

  fireEvent.press(button);
  fireEvent.press(button);

  await waitForCounters(user, [{ passageId: PASSAGE_ID, count: 0, target: 3 }]);
});

test('resets to zero', async () => {
  await renderCounter(3, 3);

  await pressLabel('Reset');

  expect(await screen.findByText('0 / 3')).toBeOnTheScreen();
});

test('Undo restores the count after a reset', async () => {
  await renderCounter(2, 3);
  await pressLabel('Reset');

  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
});

test('counts offline and syncs on reconnect', async () => {
  const { user, setConnected } = await renderCounter(0, 7);
  await setConnected(false);
  tapRing(2);
  await screen.findByText('2 / 7');

  await setConnected(true);

  await waitForCounters(user, [{ passageId: PASSAGE_ID, count: 2, target: 7 }]);
});

test('is added from the meaning sheet', async () => {
  await renderReader(readPages(1));
  await openCounterForm();
  fireEvent.changeText(screen.getByLabelText('How many times'), '41');

  await pressLabel('Add counter');

  expect(await screen.findByText('0 / 41')).toBeOnTheScreen();
});

test('names the valid range for an invalid target', async () => {
  await renderReader(readPages(1));
  await openCounterForm();
  fireEvent.changeText(screen.getByLabelText('How many times'), '0');

  await pressLabel('Add counter');

  expect(screen.getByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
});

test('is removed from the meaning sheet', async () => {
  const { user } = await renderCounter(2, 7);
  await openCounterForm();

  await pressLabel('Remove counter and its count');

  await waitForCounters(user, []);
});

test('a repeated section of a printed copy has its own counter', async () => {
  await renderReader(readPortions(19));

  expect(screen.getByText('0 / 19')).toBeOnTheScreen();
});

test('lowering the target lowers the count with it', async () => {
  const user = await createUser('Ayşe');
  await storeCounter(user, 'hizb:1:istighfar', 20, 33);
  await renderReader(readPortions(1), { user });
  await screen.findByText('20 / 33');

  await pressLabel('11');

  expect(await screen.findByText('11 / 11')).toBeOnTheScreen();
});

test('marking a part read resets its counters and no others', async () => {
  const reading = readBabs(1, 2);
  const { user, source } = await claimReading(reading);
  await storeCounter(user, 'cevsen:1:1', 2, 3);
  await storeCounter(user, 'cevsen:2:1', 2, 3);
  await renderReader(reading, { user, source });
  await screen.findByText('2 / 3');

  await pressLabel('Mark read: Bab 1');

  await waitForCounters(user, [
    { passageId: 'cevsen:1:1', count: 0, target: 3 },
    { passageId: 'cevsen:2:1', count: 2, target: 3 },
  ]);
});
