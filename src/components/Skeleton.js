import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, opacity, radius, spacing } from '../theme';

const PULSE_DURATION_MS = 900;

/** Loading placeholders, one block per entry of `heights`. Reanimated honours reduced motion. */
export function Skeleton({ heights = [96, 96, 96] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const blockOpacity = useSharedValue(opacity.pressed);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: blockOpacity.get() }));

  useEffect(() => {
    blockOpacity.set(
      withRepeat(withTiming(opacity.disabled / 2, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [blockOpacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.border },
}));
