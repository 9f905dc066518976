import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { describeReading } from '../i18n/describeReading';
import { sizes, spacing } from '../theme';
import { mergeReports } from '../utils/mergeReports';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Icon } from './Icon';

const STATUS_ICONS = {
  offline: 'cloud-offline-outline',
  offlinePending: 'cloud-offline-outline',
  sending: 'cloud-upload-outline',
};

/** A quiet line while offline or sending, and a notice for each write that the server refused. */
export function SyncStatus() {
  const { t } = useTranslation('account');
  const { status, reports, dismissReports } = useSyncStatus();
  return (
    <>
      {status && (
        <View aria-live="polite" style={styles.status}>
          <Icon name={STATUS_ICONS[status]} color="textMuted" size={sizes.iconSmall} />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {t(`sync.${status}`)}
          </AppText>
        </View>
      )}
      {mergeReports(reports).map(({ ids, messageKey, values, reading }) => (
        <Banner
          key={ids[0]}
          role="alert"
          tone="danger"
          icon="alert-circle-outline"
          title={t('sync.refusedTitle')}
          message={t(messageKey, {
            ...values,
            reading: reading && describeReading(t, reading).title,
          })}
          action={{ label: t('gotIt'), onPress: () => dismissReports(ids) }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
