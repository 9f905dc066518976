/**
 * A Notifier that records its calls and delivers nothing to the system.
 * `promptResult` is the answer to the permission prompt; `launchBook` is a tap that started the app.
 */
export function createFakeNotifier({
  permissionState = 'undetermined',
  promptResult = 'granted',
  hasExactAlarmSetting = false,
  launchBook = null,
} = {}) {
  const calls = [];
  const reminders = new Map();
  const tapListeners = new Set();

  return {
    async scheduleReminder(reminder) {
      calls.push({ name: 'scheduleReminder', reminder });
      reminders.set(reminder.book, reminder);
    },
    async cancelReminder(book) {
      calls.push({ name: 'cancelReminder', book });
      reminders.delete(book);
    },
    async getPermissionState() {
      return permissionState;
    },
    async requestPermission() {
      calls.push({ name: 'requestPermission' });
      if (permissionState === 'undetermined') permissionState = promptResult;
      return permissionState;
    },
    async openNotificationSettings() {
      calls.push({ name: 'openNotificationSettings' });
    },
    hasExactAlarmSetting,
    async openExactAlarmSettings() {
      calls.push({ name: 'openExactAlarmSettings' });
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchBook) listener(launchBook);
      launchBook = null;
      return () => tapListeners.delete(listener);
    },

    // The members below are for tests and are not part of the Notifier interface.
    calls,
    listReminders: () => [...reminders.values()],
    /** Lists the reminders that the system would show in the minute of `instant`. */
    listDueReminders(instant) {
      const time = instant.toTimeString().slice(0, 5);
      if (permissionState !== 'granted') return [];
      return [...reminders.values()].filter((reminder) => reminder.time === time);
    },
    setPermissionState(state) {
      permissionState = state;
    },
    tapReminder(book) {
      tapListeners.forEach((listener) => listener(book));
    },
  };
}
