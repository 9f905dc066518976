import { fireEvent, screen } from '@testing-library/react-native';

import { createPlan } from '../../../dev/scripts/planApiClient.mjs';
import { createUser } from '../../../dev/testing/api';
import { pressLabel } from '../../../dev/testing/interactions';
import {
  claimReading,
  readJuz,
  renderReader,
  storePosition,
} from '../../../dev/testing/readerFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

test('offers the Library to a user with nothing to read', async () => {
  const app = await renderApp({ user: await createUser('Ayşe') });

  fireEvent.press(await screen.findByText('Open the Library'));

  expect(app.getRoute().name).toBe('Library');
});

test("offers the user's part when there is no position", async () => {
  const { user, source } = await claimReading(readJuz(7));
  const app = await renderApp({ user });

  fireEvent.press(await screen.findByLabelText('Your next part'));

  expect(app.getRoute().params).toMatchObject({ reading: readJuz(7), source });
});

test("resumes another phone's position inside the group's part", async () => {
  const { user } = await claimReading(readJuz(7));
  await storePosition(user, 'quran:juz7:p3');
  await renderApp({ user });

  fireEvent.press(await screen.findByText("Al-Ma'idah · Family hatim"));

  expect(await screen.findByText('3 / 21')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Mark read: Juz 7')).toBeOnTheScreen();
});

test("resumes a position inside the plan's day", async () => {
  const user = await createUser('Ayşe');
  const plan = await createPlan(user);
  await storePosition(user, 'quran:juz1:p4');
  const app = await renderApp({ user });

  fireEvent.press(await screen.findByText("Al-Baqarah · Qur'an in 30 days"));

  expect(app.getRoute().params).toMatchObject({
    source: { type: 'plan', planId: plan.id, day: 1 },
    startPageId: 'quran:juz1:p4',
  });
});

test('stops offering a part once it is marked read', async () => {
  const { user, source } = await claimReading(readJuz(7));
  await renderReader(readJuz(7), { user, source, startPageId: 'quran:juz7:p21' });
  await pressLabel('Mark read: Juz 7');

  await pressLabel('Done');

  expect(await screen.findByText('Open the Library')).toBeOnTheScreen();
});
