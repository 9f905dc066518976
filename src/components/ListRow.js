import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { opacity, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row for a RowGroup or a Sheet, which supply the horizontal padding.
 * `leading` replaces the icon tile, and `hasChevron` marks a row that opens another screen.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? !hasLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="row" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall + 2} />}
    </>
  );
  const style = [styles.row, isDisabled && styles.disabled];
  if (!onPress)
    return (
      <View style={style} {...containerProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={style} {...containerProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: opacity.disabled },
});
