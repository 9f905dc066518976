import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createHizbGroup,
  getDateFromToday,
  listHizbProgress,
  markHizbDays,
} from '../../../dev/scripts/planApiClient.mjs';
import { callApi, createUser, joinGroup } from '../../../dev/testing/api';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openBoard(elapsedDayCount = 0) {
  const user = await createUser('Ayşe');
  const group = await createHizbGroup(user, { hizbStartDate: getDateFromToday(-elapsedDayCount) });
  const app = await renderApp({ user, route: ['Board', { groupId: group.id }] });
  await screen.findByText('Change my plan');
  return { user, group, app };
}

async function changeToPlanOf32Days() {
  fireEvent.press(screen.getByText('Change my plan'));
  fireEvent.press(screen.getByText('32 days'));
  await pressButton('Start the 32-day plan');
  await screen.findByText('Today: day 1 of 32');
}

test("shows another member's plan and day as they mark it", async () => {
  const { group } = await openBoard();
  const member = await createUser('Ali');
  await joinGroup(member, group, { hizbPlanDays: 15, hizbStartDate: getDateFromToday(-2) });

  await markHizbDays(member, group, 15, [getDateFromToday(0)]);

  expect(await screen.findByLabelText('Ali, 15-day plan, Day 3 of 15')).toBeOnTheScreen();
  expect(screen.getByText('10%')).toBeOnTheScreen();
});

test("an offline mark moves the user's own row at once", async () => {
  const { app } = await openBoard(1);
  await app.setConnected(false);

  await pressButton('Mark read (print)');

  expect(await screen.findByLabelText('You, 7-day plan, Day 2 of 7')).toBeOnTheScreen();
});

test('a day missed under the previous plan opens its own portions', async () => {
  const { app } = await openBoard(1);
  await changeToPlanOf32Days();

  fireEvent.press(screen.getByText(/^Day 1 · /));
  await pressButton('Read');

  expect(app.getRoute().params.reading.indexes).toEqual([1, 2, 3, 4, 5]);
});

test('marks made offline before and after a plan change reach the server', async () => {
  const { user, app } = await openBoard(2);
  await app.setConnected(false);
  await pressButton(/^Day 1, .*Missed$/);
  fireEvent.press(screen.getByText('I read it from my own copy'));
  await changeToPlanOf32Days();
  await pressButton('Mark read (print)');
  await screen.findByText('Read ahead');

  await app.setConnected(true);

  await waitFor(async () => {
    const [{ marks }] = await listHizbProgress(user);
    expect(marks.map(({ planDays, dayIndex, status }) => [planDays, dayIndex, status])).toEqual([
      [7, 1, 'read'],
      [7, 2, 'missed'],
      [32, 1, 'read'],
    ]);
  });
});

test('the plan choice names the portions that need the printed book', async () => {
  await openBoard();

  fireEvent.press(screen.getByText('Change my plan'));

  expect(screen.getByText(/printed book for portions 1, 9–32/)).toBeOnTheScreen();
});

test('a group joined after the progress has loaded shows its plan', async () => {
  const { user, app } = await openBoard();
  const secondGroup = await createHizbGroup(user, { hizbPlanDays: 15 });

  await app.navigate('Board', { groupId: secondGroup.id });

  expect(await screen.findByText('Today: day 1 of 15')).toBeOnTheScreen();
});

test("a mark made on the user's other phone shows at once", async () => {
  const { user, group } = await openBoard();

  await markHizbDays(user, group, 7, [getDateFromToday(0)]);

  expect(await screen.findByText('Read ahead')).toBeOnTheScreen();
});

test("an undo made on the user's other phone shows at once", async () => {
  const { user, group } = await openBoard();
  const today = getDateFromToday(0);
  await markHizbDays(user, group, 7, [today]);
  await screen.findByText('Read ahead');

  const undo = { planDays: 7, readAt: null };
  await callApi(user, 'PUT', `/api/groups/${group.id}/hizb-marks/${today}`, undo);

  await waitFor(() => expect(screen.queryByText('Read ahead')).toBeNull());
});

test('a plan two years old lists its three latest missed days', async () => {
  await openBoard(730);

  const rows = screen.getAllByText(/^Day \d+ · /);

  expect(rows.map((row) => row.props.children.slice(0, 5))).toEqual(['Day 2', 'Day 1', 'Day 7']);
});
