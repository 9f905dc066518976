import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '../theme';
import { AppText } from './AppText';
import { useFieldRef } from './FormScrollView';
import { Icon } from './Icon';
import { SectionLabel } from './Section';

/** A labelled input with `error` or `hint` below it. `isLabelHidden` suits a search field. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldRef(isFocused);
  useAnnouncement(error);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <SectionLabel role={undefined} aria-label={undefined} aria-hidden>
          {label}
        </SectionLabel>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primarySoft}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText variant="captionStrong" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignSelf: 'stretch', gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: spacing.md,
    fontSize: typography.header.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
