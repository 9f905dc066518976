import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPlan,
  getDateFromToday,
  listPlans,
  listReadDays,
} from '../../../dev/scripts/planApiClient.mjs';
import { callApi, createUser, listIndexes } from '../../../dev/testing/api';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openPlan(planOptions) {
  const user = await createUser('Ayşe');
  const plan = await createPlan(user, { days: 10, ...planOptions });
  const app = await renderApp({ user, route: ['Plan', { planId: plan.id }] });
  await screen.findByText('Delete plan');
  return { user, plan, app };
}

const waitForReadDays = (user, expectedDays) =>
  waitFor(async () => expect(await listReadDays(user)).toEqual(expectedDays));

test("a missed day does not block today's part", async () => {
  const { app, plan } = await openPlan({ startDate: getDateFromToday(-2) });

  await pressButton("Read today's part");

  expect(app.getRoute().params).toEqual({
    reading: { book: 'quran', unit: 'juz', indexes: [7, 8, 9] },
    source: { type: 'plan', planId: plan.id, day: 3 },
  });
});

test("today's part can be marked from print and undone", async () => {
  const { user } = await openPlan();

  await pressButton('Mark read (print)');
  await waitForReadDays(user, [1]);
  await pressButton('Mark as not read');

  await waitForReadDays(user, []);
});

test('Read ahead opens the next segment, and Mark read stores it', async () => {
  const { user } = await openPlan({ readDays: [1] });

  await pressButton('Read ahead');
  await pressButton('Mark read');

  await waitForReadDays(user, [1, 2]);
});

test("after a missed day is read, the Reader offers today's part", async () => {
  const { app } = await openPlan({ startDate: getDateFromToday(-1) });
  await pressButton(/^Day 1, .*Missed$/);
  await pressButton('Read');
  await pressButton('Mark read');
  await screen.findByText('Juz 1–3 marked read');

  await pressButton("Read today's part");

  expect(app.getRoute().params.source.day).toBe(2);
});

test('a plan two years old lists three missed days until more are requested', async () => {
  await openPlan({ startDate: getDateFromToday(-730) });
  expect(screen.getAllByText(/^Day \d+ · /)).toHaveLength(3);

  await pressButton('Show more (7)');

  expect(screen.getAllByText(/^Day \d+ · /)).toHaveLength(10);
});

test('the last mark completes the plan', async () => {
  await openPlan({ startDate: getDateFromToday(-9), readDays: listIndexes(1, 9) });

  await pressButton('Mark read (print)');

  expect(await screen.findByText('May Allah accept it')).toBeOnTheScreen();
});

test('deleting asks first, then removes the plan and returns to Home', async () => {
  const { user, app } = await openPlan();

  fireEvent.press(screen.getByText('Delete plan'));
  await pressButton('Yes, delete it');

  await waitFor(async () => expect(await listPlans(user)).toEqual([]));
  expect(app.getRoute().name).toBe('Home');
});

test('an offline mark on a plan that another phone deleted is reported', async () => {
  const { user, plan, app } = await openPlan();
  await app.setConnected(false);
  await pressButton('Mark read (print)');
  await screen.findByText('1 day read');
  await callApi(user, 'DELETE', `/api/plans/${plan.id}`);

  await app.setConnected(true);

  expect(await screen.findByText(/^Juz 1–3 did not count/)).toBeOnTheScreen();
  expect(await listPlans(user)).toEqual([]);
});
