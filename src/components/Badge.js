import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS } from './tones';

export function Badge({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={content} size={sizes.iconSmall} />}
      <AppText
        variant="captionStrong"
        color={content}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
