import { createPersistedStore } from './createPersistedStore';

export const useReminderStore = createPersistedStore(
  { name: 'reminders', version: 1, persistedKeys: ['reminders'] },
  (set) => ({
    reminders: {
      quran: { isEnabled: false, time: '07:00' },
      cevsen: { isEnabled: false, time: '20:00' },
      hizb: { isEnabled: false, time: '21:00' },
    },
    /** The Notifier's permission state; null until it has been read. */
    permissionState: null,

    updateReminder: (book, changes) =>
      set(({ reminders }) => ({
        reminders: { ...reminders, [book]: { ...reminders[book], ...changes } },
      })),
    setPermissionState: (permissionState) => set({ permissionState }),
  }),
);
