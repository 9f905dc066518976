import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

/** Text in a `typography` variant and a theme colour, both given by name. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
