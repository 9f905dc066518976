import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TONE_COLORS } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';

const NEUTRAL_COLORS = { fill: 'background', content: 'textMuted' };

/** The compact bar of the host and the listener: a status beside its controls. */
export function LiveBar({ icon, iconColor, title, caption, statusAction, children }) {
  const styles = useStyles();
  const status = (
    <>
      <View style={styles.titleRow}>
        <Icon name={icon} color={iconColor} size={sizes.iconSmall} />
        <AppText variant="row" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </>
  );
  return (
    <View style={styles.bar}>
      {statusAction ? (
        <Touchable
          accessibilityHint={statusAction.hint}
          onPress={statusAction.onPress}
          style={styles.status}
        >
          {status}
        </Touchable>
      ) : (
        <View accessible aria-live="polite" style={styles.status}>
          {status}
        </View>
      )}
      {children}
    </View>
  );
}

/** An icon above its label. Without `tone` it is neutral. `accessory` sits beside the icon. */
export function LiveBarButton({ icon, label, tone, accessory, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone] ?? NEUTRAL_COLORS;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }]}
      {...touchableProps}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} color={content} />
        {accessory}
      </View>
      <AppText variant="cell" color={content} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  status: { flex: 1, justifyContent: 'center', paddingLeft: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  button: {
    minWidth: sizes.button + spacing.sm,
    maxWidth: '32%',
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
}));
