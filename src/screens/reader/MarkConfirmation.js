import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

/** Says that the parts named `title` are read. `isPending` is true until the server has the mark. */
export function MarkConfirmation({ title, isPending, onUndo }) {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.confirmation}>
      <Icon name="checkmark-circle" color="primary" size={sizes.iconLarge} />
      <View accessible role="alert" style={styles.texts}>
        <AppText variant="row" color="primary">
          {t('mark.done', { parts: title })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(isPending && !isOnline ? 'mark.pending' : 'mark.blessing')}
        </AppText>
      </View>
      <Button variant="plain" label={t('undo')} onPress={onUndo} style={styles.undo} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  undo: { maxWidth: '46%', paddingHorizontal: spacing.sm },
}));
