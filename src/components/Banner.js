import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

/** A tinted notice. `action` is an optional `{ label, onPress }`. */
export function Banner({
  title,
  message,
  icon = 'information-circle-outline',
  tone = 'gold',
  action,
  role,
  style,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  useAnnouncement(role === 'alert' && [title, message].filter(Boolean).join('. '));
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
      role={role}
      accessible={!action}
      {...viewProps}
    >
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        {title ? <AppText variant="row">{title}</AppText> : null}
        <AppText>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="header" color={content}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
