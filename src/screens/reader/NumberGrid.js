import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';

// Below a fifth, because Yoga wraps a row whose rounded float widths exceed it.
const COLUMN_WIDTH = '19.99%';

/**
 * Five columns of radio buttons or checkboxes, by `cellRole`. A cell is
 * `{ id, text, caption?, label, isChecked }`, and `onPress` receives its id.
 */
export function NumberGrid({ cells, cellRole, onPress }) {
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.grid}>
      {cells.map(({ id, text, caption, label, isChecked }) => (
        <View key={id} style={styles.column}>
          <Touchable
            role={cellRole}
            aria-checked={isChecked}
            aria-label={label}
            onPress={() => onPress(id)}
            style={[styles.cell, isChecked && styles.checkedCell]}
          >
            <AppText variant="header" color={isChecked ? 'primary' : 'text'} {...textProps}>
              {text}
            </AppText>
            {caption ? (
              <AppText variant="cell" color="textMuted" {...textProps}>
                {caption}
              </AppText>
            ) : null}
            {isChecked && (
              <View style={styles.check}>
                <Icon name="checkmark-circle" color="primary" size={sizes.iconSmall} />
              </View>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  column: { width: COLUMN_WIDTH, padding: spacing.xs },
  cell: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  checkedCell: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  check: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
