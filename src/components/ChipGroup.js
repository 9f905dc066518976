import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function Chip({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark" color="primary" size={sizes.iconSmall} />}
      <AppText variant="row" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice among `options`, each `{ value, label }`, that wraps over lines. */
export function ChipGroup({ options, value, onChange, label }) {
  return (
    <View role="radiogroup" aria-label={label} style={groupStyles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const groupStyles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
