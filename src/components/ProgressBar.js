import { View } from 'react-native';

import { createThemedStyles, radius } from '../theme';

const BAR_HEIGHT = 6;

/** `value` and the lighter `secondaryValue` that follows it are fractions of the whole. */
export function ProgressBar({ value, secondaryValue = 0, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]} aria-hidden>
      <View style={[styles.primary, { width: `${value * 100}%` }]} />
      <View style={[styles.secondary, { width: `${secondaryValue * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
}));
