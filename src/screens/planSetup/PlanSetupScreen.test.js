import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDateFromToday, listPlans, listReadDays } from '../../../dev/scripts/planApiClient.mjs';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { createUser } from '../../../dev/testing/api';
import { renderApp } from '../../../dev/testing/renderApp';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openSetup() {
  const user = await createUser('Ayşe');
  return { user, app: await renderApp({ user, route: ['PlanSetup'] }) };
}

function pickStartDate(date) {
  fireEvent.press(screen.getByText('Start date'));
  fireEvent.changeText(screen.getByTestId('picker-input'), date);
  pressButton('Done');
}

test('the summary follows the length', async () => {
  await openSetup();
  expect(screen.getByText('1 juz a day')).toBeOnTheScreen();

  pressButton('Increase');

  const lastDate = formatCalendarDate('en', getDateFromToday(30), getDateFromToday(0));
  expect(screen.getByText('19–20 pages a day')).toBeOnTheScreen();
  expect(screen.getByText(`Last day: ${lastDate}`)).toBeOnTheScreen();
});

test.each([
  ['7', 'Decrease'],
  ['60', 'Increase'],
])('the length stops at %s days', async (days, buttonName) => {
  await openSetup();

  fireEvent.press(screen.getByRole('radio', { name: days }));

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test("starting a plan leads to Home, which shows today's part", async () => {
  const { app } = await openSetup();
  fireEvent.press(screen.getByText('Cevşen'));
  fireEvent.press(screen.getByRole('radio', { name: '7' }));

  pressButton('Start plan');

  expect(await screen.findByText('Today: Babs 1–15')).toBeOnTheScreen();
  expect(app.getRoute().name).toBe('Home');
});

test('two quick taps create one plan', async () => {
  const { user } = await openSetup();

  pressButton('Start plan');
  pressButton('Start plan');

  await waitFor(async () => expect(await listPlans(user)).toHaveLength(1));
  expect(await screen.findAllByText('0 / 30')).toHaveLength(1);
});

test('a start in the past lists the days before today as missed', async () => {
  await openSetup();
  pickStartDate(getDateFromToday(-3));

  pressButton('Start plan');

  expect(await screen.findByText('3 missed')).toBeOnTheScreen();
});

test('someone who has already begun can mark the past days read', async () => {
  const { user } = await openSetup();
  pickStartDate(getDateFromToday(-3));
  fireEvent(screen.getByLabelText('I have read the first 3 days'), 'valueChange', true);

  pressButton('Start plan');

  await waitFor(async () => expect(await listReadDays(user)).toEqual([1, 2, 3]));
});
