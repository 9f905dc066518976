import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { describeVerse } from '../../i18n/describeReading';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';

/** Floats over the page while a verse is highlighted, for those who find a long press hard. */
export function MeaningButton({ verseKey, onPress }) {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const label = t('meaning.button', { verse: describeVerse(t, verseKey) });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="reader-outline" color="goldText" />
      <AppText
        variant="row"
        color="goldText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
  label: { flexShrink: 1 },
}));
