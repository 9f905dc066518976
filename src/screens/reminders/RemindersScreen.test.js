import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlan } from '../../../dev/scripts/planApiClient.mjs';
import { createFakeNotifier } from '../../../dev/services/fakeNotifier';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { createUser } from '../../../dev/testing/api';
import { renderApp } from '../../../dev/testing/renderApp';

async function openReminders(notifierOptions) {
  const notifier = createFakeNotifier(notifierOptions);
  const user = await createUser('Ayşe');
  const app = await renderApp({ user, route: ['Reminders'], services: { notifier } });
  return { app, notifier };
}

const setSwitch = (name, isOn) =>
  act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', isOn));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const waitForReminders = (notifier, expectedReminders) =>
  waitFor(() => expect(notifier.listReminders()).toMatchObject(expectedReminders));
const countCalls = (notifier, name) => notifier.calls.filter((call) => call.name === name).length;

test('permission is requested only when a reminder is turned on', async () => {
  const { notifier } = await openReminders();
  expect(countCalls(notifier, 'requestPermission')).toBe(0);

  await setSwitch('Cevşen', true);

  expect(countCalls(notifier, 'requestPermission')).toBe(1);
});

test('all three books can have a reminder together', async () => {
  const { notifier } = await openReminders();

  for (const name of ["Qur'an", 'Cevşen', "Hizbü'l-Hakaik"]) await setSwitch(name, true);

  await waitForReminders(notifier, [{ book: 'quran' }, { book: 'cevsen' }, { book: 'hizb' }]);
});

test('turning a reminder off cancels it', async () => {
  const { notifier } = await openReminders();
  await setSwitch('Cevşen', true);
  await waitForReminders(notifier, [{ book: 'cevsen' }]);

  await setSwitch('Cevşen', false);

  await waitForReminders(notifier, []);
});

test('a new time replaces the previous reminder', async () => {
  const { notifier } = await openReminders();
  await setSwitch('Cevşen', true);

  pressButton('Cevşen reminder time: 20:00');
  fireEvent.changeText(screen.getByTestId('picker-input'), '05:45');
  pressButton('Done');

  await waitForReminders(notifier, [{ book: 'cevsen', time: '05:45' }]);
});

test('a new language replaces the text of the reminder', async () => {
  const { notifier } = await openReminders();
  await setSwitch("Qur'an", true);

  await act(async () => usePreferenceStore.setState({ language: 'nl' }));

  await waitForReminders(notifier, [{ book: 'quran', title: 'Koran' }]);
});

test('a return to the foreground schedules again, for a changed time zone', async () => {
  const { app, notifier } = await openReminders({ permissionState: 'granted' });
  await setSwitch('Cevşen', true);
  await waitForReminders(notifier, [{ book: 'cevsen' }]);

  await app.setAppState('active');

  await waitFor(() => expect(countCalls(notifier, 'scheduleReminder')).toBe(2));
});

test('refusing the prompt shows a banner that opens the system settings', async () => {
  const { notifier } = await openReminders({ promptResult: 'denied' });
  await setSwitch('Cevşen', true);

  pressButton('Open settings');

  expect(countCalls(notifier, 'openNotificationSettings')).toBe(1);
});

test('the banner goes on return from the system settings', async () => {
  const { app, notifier } = await openReminders({ permissionState: 'denied' });
  await screen.findByText('Notifications are off');

  notifier.setPermissionState('granted');
  await app.setAppState('active');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the exact alarm setting is offered where the system has one', async () => {
  const { notifier } = await openReminders({ hasExactAlarmSetting: true });
  await setSwitch('Cevşen', true);

  fireEvent.press(screen.getByText('Remind me exactly on time'));

  expect(countCalls(notifier, 'openExactAlarmSettings')).toBe(1);
});

test('a failure to schedule is shown', async () => {
  const { notifier } = await openReminders({ permissionState: 'granted' });
  notifier.scheduleReminder = () => Promise.reject(new Error('scheduling failed'));

  await setSwitch('Cevşen', true);

  expect(await screen.findByText(/^The reminder could not be set/)).toBeOnTheScreen();
});

test("a tap that starts the app opens today's part of that book", async () => {
  const user = await createUser('Ayşe');
  await createPlan(user);
  const plan = await createPlan(user, { book: 'cevsen', days: 10 });

  const notifier = createFakeNotifier({ launchBook: 'cevsen' });
  const app = await renderApp({ user, services: { notifier } });

  await waitFor(() => expect(app.getRoute().name).toBe('Reader'));
  expect(app.getRoute().params.source).toEqual({ type: 'plan', planId: plan.id, day: 1 });
});

test('a tap with nothing to read opens the Library', async () => {
  const { app, notifier } = await openReminders();

  await act(async () => notifier.tapReminder('hizb'));

  await waitFor(() => expect(app.getRoute().name).toBe('Library'));
});
