import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, useTheme } from '../theme';

/** A decorative Ionicon. The control around it carries the accessibility label. */
export function Icon({ name, color = 'text', size = sizes.icon, style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
