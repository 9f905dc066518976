import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { HEADING_FONT_SCALES, MAX_FONT_SCALE, typography, useTheme } from '../theme';

/** Limits the system font scale for the text below it, such as a footer that does not scroll. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Text in a `typography` variant and a theme colour, both given by name. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  const scaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(scaleLimit, HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
