import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COMPACT_FONT_SCALE, opacity, sizes, spacing } from '../../theme';

function StepButton({ icon, text, label, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, style, !onPress && styles.disabled]}
    >
      <Icon name={icon} color="primary" />
      <AppText
        variant="row"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

/**
 * Next and Previous around `children`. Next is on the left, where an Arabic book continues.
 * A button without a handler is disabled.
 */
export function StepControls({ nextLabel, previousLabel, onNext, onPrevious, children }) {
  const { t } = useTranslation('reader');
  return (
    <View style={styles.controls}>
      <StepButton icon="chevron-back" text={t('next')} label={nextLabel} onPress={onNext} />
      {children}
      <StepButton
        icon="chevron-forward"
        text={t('previous')}
        label={previousLabel}
        onPress={onPrevious}
        style={styles.reversed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flexShrink: 1 },
  reversed: { flexDirection: 'row-reverse' },
  disabled: { opacity: opacity.disabled },
});
