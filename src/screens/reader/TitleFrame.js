import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { StarBadge } from '../../components/StarBadge';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

function FrameStar({ number }) {
  return (
    <StarBadge label={number} size={sizes.iconTile} fill="card">
      {number ? undefined : <Icon name="moon-outline" color="primary" size={sizes.iconSmall} />}
    </StarBadge>
  );
}

/** The double gold frame that opens a sura or a bab, with a star on either side of `children`. */
export function TitleFrame({ label, leftNumber, rightNumber, children }) {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-label={label} style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <FrameStar number={leftNumber} />
        <View style={styles.title}>{children}</View>
        <FrameStar number={rightNumber} />
      </View>
    </View>
  );
}

const FRAME_GAP = 2;

const useStyles = createThemedStyles((colors) => ({
  outerFrame: {
    marginTop: spacing.sm,
    padding: FRAME_GAP,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.gold,
  },
  innerFrame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control - FRAME_GAP,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.primaryTint,
  },
  title: { flex: 1 },
}));
