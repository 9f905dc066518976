import * as IntentLauncher from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.halka' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const reminder = {
  book: 'cevsen',
  time: '20:05',
  title: 'Cevşen',
  body: 'Time to read',
  channelName: 'Daily reminders',
};
const createResponse = (book) => ({ notification: { request: { content: { data: { book } } } } });
const listIdentifiers = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

test('schedules a daily trigger by clock time, which keeps its hour across DST', async () => {
  await createNotifier().scheduleReminder(reminder);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-cevsen',
    content: { title: 'Cevşen', body: 'Time to read', sound: true, data: { book: 'cevsen' } },
    trigger: { type: 'daily', hour: 20, minute: 5, channelId: 'daily-reminders' },
  });
});

test('uses one identifier for each book, so a new time replaces the previous one', async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminder(reminder);
  await notifier.scheduleReminder({ ...reminder, time: '06:30' });
  await notifier.scheduleReminder({ ...reminder, book: 'quran' });

  expect(listIdentifiers()).toEqual(['reminder-cevsen', 'reminder-cevsen', 'reminder-quran']);
});

test('cancels only the given book', async () => {
  await createNotifier().cancelReminder('hizb');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-hizb']]);
});

test('creates the channel on Android only', async () => {
  await createNotifier().scheduleReminder(reminder);

  const channel = { name: 'Daily reminders', importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['daily-reminders', channel]] : [],
  );
});

test('creates the Android channel before the permission prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createNotifier().requestPermission({ channelName: 'Daily reminders' });

  expect(channelCount).toBe(isAndroid ? 1 : 0);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps permission %j to %s', async (permission, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createNotifier().getPermissionState()).toBe(expectedState);
});

test('reports a blocked Android channel as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createNotifier().getPermissionState()).toBe(isAndroid ? 'denied' : 'granted');
});

test('shows a reminder that arrives while the app is open', async () => {
  createNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [30, false],
  [31, isAndroid],
])('offers the exact alarm setting at system version %d: %s', (version, isExpected) => {
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createNotifier().hasExactAlarmSetting).toBe(isExpected);
  versionSpy.mockRestore();
});

test('opens the exact alarm setting of this app', async () => {
  await createNotifier().openExactAlarmSettings();

  expect(IntentLauncher.startActivityAsync).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:org.example.halka' },
  );
});

test('reports the tap that launched the app and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('quran'));
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['quran']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('hizb'));

  expect(listener.mock.calls).toEqual([['hizb']]);
});
