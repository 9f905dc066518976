import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';

const BAR_WEIGHTS = [0.5, 0.8, 1, 0.7];
const MIN_BAR_HEIGHT = 3;
const BUFFER_DURATION_MS = 100;

function LevelBar({ level, weight }) {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(MIN_BAR_HEIGHT, level.get() * weight * sizes.icon), {
      duration: BUFFER_DURATION_MS,
    }),
  }));
  return <Animated.View testID="level-bar" style={[styles.bar, heightStyle]} />;
}

/** Bars that follow the shared value `level`, from 0 to 1. */
export function LevelMeter({ level }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight) => (
        <LevelBar key={weight} level={level} weight={weight} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { height: sizes.icon, flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
