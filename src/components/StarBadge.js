import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '../theme';
import { getStarPoints } from '../utils/ornamentGeometry';
import { AppText } from './AppText';

/** An eight-pointed star around a short `label` or `children`. */
export function StarBadge({ label, size = 48, fill = 'primaryTint', color = 'primary', children }) {
  const { colors } = useTheme();
  const fontSize = Math.round(size * (String(label).length > 2 ? 0.29 : 0.35));
  return (
    <View style={[styles.badge, { width: size, height: size }]} aria-hidden>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon
          points={getStarPoints(size / 2, size / 2 - 1)}
          fill={colors[fill]}
          stroke={colors.gold}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
      <View>
        {children ?? (
          <AppText variant="header" color={color} allowFontScaling={false} style={{ fontSize }}>
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
