import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { useServices } from '../../runtime/RuntimeContext';
import { useReminderStore } from '../../store/useReminderStore';
import { showToast } from '../../store/useToastStore';
import { ReminderCard } from './ReminderCard';

/** Edits the stored reminders. ReminderEffects schedules them and keeps the permission current. */
export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  const { reminders, permissionState, updateReminder, setPermissionState } = useReminderStore();
  const hasEnabledReminder = Object.values(reminders).some((reminder) => reminder.isEnabled);
  const isBlocked =
    permissionState === 'denied' || (permissionState === 'undetermined' && hasEnabledReminder);

  function requestPermission() {
    // An unknown state keeps the banner hidden behind the system's prompt.
    setPermissionState(null);
    notifier
      .requestPermission({ channelName: t('channelName') })
      .then(setPermissionState, () => setPermissionState('undetermined'));
  }

  function toggleReminder(book, isEnabled) {
    if (isEnabled && permissionState === 'undetermined') requestPermission();
    updateReminder(book, { isEnabled });
  }

  const showSettingsError = () => showToast({ message: t('settingsFailed') });

  return (
    <Screen title={t('title')}>
      {isBlocked && (
        <Banner
          role="alert"
          tone="danger"
          icon="notifications-off-outline"
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{
            label: t('blocked.action'),
            onPress: () => notifier.openNotificationSettings().catch(showSettingsError),
          }}
        />
      )}
      <TipCard tipId="reminders" message={t('tip')} />
      <Section title={t('section')} note={t('note')}>
        {Object.entries(reminders).map(([book, reminder]) => (
          <ReminderCard
            key={book}
            book={book}
            reminder={reminder}
            onToggle={(isEnabled) => toggleReminder(book, isEnabled)}
            onTimeChange={(time) => updateReminder(book, { time })}
          />
        ))}
      </Section>
      {notifier.hasExactAlarmSetting && hasEnabledReminder && !isBlocked && (
        <RowGroup>
          <ListRow
            icon="alarm-outline"
            tone="gold"
            title={t('exact.title')}
            subtitle={t('exact.message')}
            hasChevron
            onPress={() => notifier.openExactAlarmSettings().catch(showSettingsError)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
