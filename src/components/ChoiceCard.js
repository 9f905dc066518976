import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

/** One option of a single choice. A 'tile' shares a row with others; a 'row' has the full width. */
export function ChoiceCard({
  title,
  subtitle,
  icon,
  leading,
  layout = 'row',
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const isTile = layout === 'tile';
  const align = isTile ? 'center' : undefined;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isTile ? styles.tile : styles.row, isSelected && styles.selected]}
    >
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={isTile ? styles.tileTexts : styles.rowTexts}>
        <AppText variant="row" color={isSelected ? 'primary' : 'text'} align={align}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" align={align}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" color="primary" style={styles.check} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', borderWidth: 1.5 },
  row: { flexDirection: 'row', padding: spacing.md, paddingRight: spacing.md + sizes.icon },
  tile: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  rowTexts: { flex: 1 },
  tileTexts: { alignSelf: 'stretch' },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
