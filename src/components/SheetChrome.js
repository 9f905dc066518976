import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { createThemedStyles, opacity, radius, sizes, spacing } from '../theme';

// The library's own parts are screen reader stops with English labels. These are decorative.

export function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity.scrim}
      accessible={false}
      accessibilityLabel={null}
    />
  );
}

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.card, pointerEvents: 'none' },
  handle: { alignItems: 'center', padding: spacing.md - 2 },
  indicator: {
    width: sizes.iconTile,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
