import { screen, waitFor } from '@testing-library/react-native';

import { callApi, createUser } from '../../../dev/testing/api';
import { pressButton, pressLabel, pressText, typeInto } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openForm(name, options) {
  const user = await createUser('Ayşe');
  const app = await renderApp({ user, route: ['CreateGroup'], ...options });
  await typeInto('Group name', name);

  async function submitForm() {
    await pressButton('Create group');
    await waitFor(() => expect(app.getRoute().name).toBe('Board'));
    const [group] = await callApi(user, 'GET', '/api/groups');
    return group;
  }

  return { submitForm };
}

test('creates a private hatim by default', async () => {
  const { submitForm } = await openForm('Aile Hatmi');

  expect(await submitForm()).toMatchObject({ book: 'quran', mode: 'open', isPublic: false });
});

test('trims the name', async () => {
  const { submitForm } = await openForm('  İzmir 🌙 ');

  expect((await submitForm()).name).toBe('İzmir 🌙');
});

test('gives the creator the first share of an equal Cevşen', async () => {
  const { submitForm } = await openForm('Cuma');
  await pressText('Cevşen');
  await pressLabel('50');

  expect((await submitForm()).myClaimedIndexes).toEqual([1, 2]);
});

test("creates a Hizb group with the creator's plan", async () => {
  const { submitForm } = await openForm('Hizb halkası');
  await pressText("Hizbü'l-Hakaik");
  await pressText('7 days');

  expect(await submitForm()).toMatchObject({ mode: 'perMember', hizbPlanDays: 7 });
});

test('names the limit for a name that is too short', async () => {
  await openForm('Ab');

  await pressButton('Create group');

  expect(await screen.findByText('Use 3 to 40 characters.')).toBeOnTheScreen();
});

test('keeps the typed name when the request fails', async () => {
  await openForm('Aile Hatmi', { services: { apiUrl: `${process.env.TEST_API_URL}/missing` } });

  await pressButton('Create group');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Aile Hatmi');
});

test('asks before discarding a typed name', async () => {
  await openForm('Aile Hatmi');

  await pressLabel('Back');

  expect(await screen.findByText('Discard this group?')).toBeOnTheScreen();
});
