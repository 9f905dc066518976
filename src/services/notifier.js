import Constants from 'expo-constants';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'daily-reminders';
const FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION = 31;

/** Scheduling with an identifier that is in use replaces that notification. */
const getIdentifier = (book) => `reminder-${book}`;

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function toPermissionState({ status, canAskAgain }) {
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report "denied" before the first prompt, so `status` alone is not enough.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Daily local notifications, one for each book. */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** `time` is "HH:mm" on the phone's clock, so the reminder keeps its time across DST. */
    async scheduleReminder({ book, time, title, body, channelName }) {
      const [hour, minute] = time.split(':').map(Number);
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: getIdentifier(book),
        content: { title, body, sound: true, data: { book } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder(book) {
      return Notifications.cancelScheduledNotificationAsync(getIdentifier(book));
    },

    /** Resolves to "granted", "denied" or "undetermined" (the system can still show its prompt). */
    async getPermissionState() {
      return toPermissionState(await Notifications.getPermissionsAsync());
    },

    async requestPermission({ channelName }) {
      // Android 13 shows no prompt until the app has a channel.
      await createChannel(channelName);
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    openNotificationSettings() {
      return Linking.openSettings();
    },

    /**
     * Without the "Alarms & reminders" permission, expo-notifications falls back to an inexact
     * alarm, and it has no call that reports which kind it used.
     */
    hasExactAlarmSetting:
      Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION,

    async openExactAlarmSettings() {
      await IntentLauncher.startActivityAsync(
        IntentLauncher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
        { data: `package:${Constants.expoConfig.android.package}` },
      );
    },

    /** Calls `listener(book)` for each tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        const book = response?.notification.request.content.data?.book;
        if (!book) return;
        Notifications.clearLastNotificationResponse();
        listener(book);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
