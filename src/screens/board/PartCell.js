import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { describeParts } from '../../i18n/describeParts';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { describePartState } from './describePartState';

const TEXT_COLORS = { open: 'text', own: 'goldText', claimed: 'primary', read: 'onPrimary' };

/** Memoised on its props, so that a change to one part renders one cell. */
export const PartCell = memo(function PartCell({ book, part, isOwn, ownerName, onPress }) {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const appearance = part.state === 'claimed' && isOwn ? 'own' : part.state;
  const color = TEXT_COLORS[appearance];
  const labels = [
    describeParts(t, book, [part.index]).title,
    describePartState(t, part, { isOwn, ownerName }),
    part.isPending && t('part.pending'),
  ];

  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={labels.filter(Boolean).join(', ')}
        onPress={() => onPress(part)}
        style={[styles.cell, styles[appearance]]}
      >
        <AppText variant="header" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {part.index}
        </AppText>
        {part.state === 'open' ? (
          <Icon name="add" color="textMuted" size={sizes.iconSmall} />
        ) : (
          <AppText
            variant="cell"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {isOwn ? t('you') : ownerName}
          </AppText>
        )}
        {(part.isPending || part.state === 'read') && (
          <Icon
            name={part.isPending ? 'time-outline' : 'checkmark'}
            color={color}
            size={sizes.iconSmall - 2}
            style={styles.mark}
          />
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Below a fifth, because Yoga wraps a row whose rounded float widths exceed it.
  slot: { width: '19.99%', padding: spacing.xs - 1 },
  cell: {
    flexGrow: 1,
    minHeight: sizes.button + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    // Android keeps the dashes of an open cell when borderStyle is only removed.
    borderStyle: 'solid',
  },
  open: { borderStyle: 'dashed', borderColor: colors.gold, backgroundColor: colors.card },
  own: { borderWidth: 2, borderColor: colors.gold, backgroundColor: colors.goldTint },
  claimed: { borderColor: colors.primarySoft, backgroundColor: colors.primaryTint },
  read: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { maxWidth: '94%' },
  mark: { position: 'absolute', top: spacing.xs - 1, right: spacing.xs - 1 },
}));
