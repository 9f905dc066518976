import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { useCreateLiveSessionMutation } from '../../hooks/live/useCreateLiveSessionMutation';
import { spacing } from '../../theme';

const FEATURE_ICONS = { code: 'qr-code-outline', page: 'book-outline', voice: 'mic-outline' };

/** Explains a live session and starts one. Closing the sheet first abandons the request. */
export function SessionStart({ pageId, onStart }) {
  const { t } = useTranslation('live');
  const createSession = useCreateLiveSessionMutation();
  return (
    <>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <View key={feature} style={styles.feature}>
          <IconTile icon={icon} />
          <AppText style={styles.description}>{t(`start.${feature}`)}</AppText>
        </View>
      ))}
      <ErrorBanner error={createSession.error} />
      <Button
        label={t('start.action')}
        icon="radio-outline"
        isLoading={createSession.isPending}
        onPress={() => createSession.mutate(pageId, { onSuccess: onStart })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
