import { StyleSheet, View } from 'react-native';

import { radius, sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { TONE_COLORS } from './tones';

export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
