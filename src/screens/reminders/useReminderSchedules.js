import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { getBookName } from '../../i18n/describeReading';
import { useServices } from '../../runtime/RuntimeContext';
import { useReminderStore } from '../../store/useReminderStore';
import { showToast } from '../../store/useToastStore';
import { createSerialRunner } from '../../utils/createSerialRunner';

async function applyReminders(notifier, reminders, t) {
  for (const [book, { isEnabled, time }] of Object.entries(reminders)) {
    if (!isEnabled) {
      await notifier.cancelReminder(book);
      continue;
    }
    await notifier.scheduleReminder({
      book,
      time,
      title: getBookName(t, book),
      body: t('notificationBody'),
      channelName: t('channelName'),
    });
  }
}

/**
 * Keeps the system's schedule equal to the stored reminders, in the app's language. It also runs on
 * each return to the foreground: Android fixes an alarm's instant and precision when it is
 * scheduled, and the time zone or the exact alarm permission may have changed since.
 */
export function useReminderSchedules() {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  const reminders = useReminderStore((state) => state.reminders);
  const permissionState = useReminderStore((state) => state.permissionState);
  const setPermissionState = useReminderStore((state) => state.setPermissionState);
  const [runSerially] = useState(createSerialRunner);

  useForegroundEffect(
    useCallback(() => {
      notifier.getPermissionState().then(setPermissionState);
    }, [notifier, setPermissionState]),
  );

  useForegroundEffect(
    useCallback(() => {
      if (permissionState === null) return;
      runSerially(() => applyReminders(notifier, reminders, t)).catch(() => {
        // iOS can refuse to schedule without permission, which the Reminders screen explains.
        if (permissionState === 'granted') showToast({ message: t('scheduleFailed') });
      });
    }, [notifier, reminders, permissionState, runSerially, t]),
  );
}
