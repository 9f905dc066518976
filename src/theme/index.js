export { opacity, radius, sizes, spacing } from './metrics';
export {
  ARABIC_LINE_HEIGHT_RATIO,
  arabicFonts,
  COMPACT_FONT_SCALE,
  HEADING_FONT_SCALES,
  MAX_FONT_SCALE,
  typography,
} from './typography';
export { createThemedStyles, useTheme } from './useTheme';
