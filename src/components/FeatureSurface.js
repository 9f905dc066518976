import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';

import { radius, spacing, useTheme } from '../theme';
import { getStarPoints } from '../utils/ornamentGeometry';

const STAR_SIZE = 200;

/** The deep green surface with a star ornament. Its text uses the `onFeature` colours. */
export function FeatureSurface({ hasOrnament = true, style, children }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.surface, { backgroundColor: colors.featureStart }, style]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.featureStart} />
              <Stop offset="1" stopColor={colors.featureEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        {hasOrnament && (
          <Svg width={STAR_SIZE} height={STAR_SIZE} style={styles.star}>
            {[0.48, 0.3].map((ratio) => (
              <Polygon
                key={ratio}
                points={getStarPoints(STAR_SIZE / 2, STAR_SIZE * ratio)}
                fill="none"
                stroke={colors.gold}
                strokeOpacity={0.28}
                strokeWidth={4}
              />
            ))}
          </Svg>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.xs,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.feature,
    overflow: 'hidden',
  },
  star: { position: 'absolute', top: -spacing.xl, right: -2 * spacing.xl },
});
