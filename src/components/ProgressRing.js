import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { getCirclePoint } from '../utils/ornamentGeometry';

const MAX_DOT_RADIUS = 4;
const MAX_DOTS_PER_CIRCLE = 50;

/** Returns one SVG path per colour. More than 50 dots alternate between two circles. */
function buildDotPaths(dotColors, size) {
  const circleCount = dotColors.length > MAX_DOTS_PER_CIRCLE ? 2 : 1;
  const arcLength = (Math.PI * size * circleCount) / dotColors.length;
  const dotRadius = Math.min(MAX_DOT_RADIUS, arcLength * 0.33);
  const pathsByColor = {};
  dotColors.forEach((color, index) => {
    const circleRadius = size / 2 - dotRadius * (1 + 2.3 * (index % circleCount));
    const { x, y } = getCirclePoint(size / 2, circleRadius, index / dotColors.length);
    const arc = `a${dotRadius},${dotRadius} 0 1 0`;
    const dot = `M${x - dotRadius},${y}${arc} ${2 * dotRadius},0${arc} ${-2 * dotRadius},0`;
    pathsByColor[color] = (pathsByColor[color] ?? '') + dot;
  });
  return pathsByColor;
}

/** A ring with one dot per entry of `dotColors` (theme colour names) around `children`. */
export function ProgressRing({ dotColors, size = 124, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        {Object.entries(buildDotPaths(dotColors, size)).map(([color, path]) => (
          <Path key={color} d={path} fill={colors[color]} />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
