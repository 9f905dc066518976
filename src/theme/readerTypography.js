import { useWindowDimensions } from 'react-native';

import { fixedColors } from './colors';
import { ARABIC_LINE_HEIGHT_RATIO, arabicFonts, COMPACT_FONT_SCALE } from './typography';

/** The Reader's text sizes, smallest first. */
export const READER_TEXT_SIZES = [
  { arabic: 20, translation: 15 },
  { arabic: 24, translation: 16 },
  { arabic: 28, translation: 18 },
  { arabic: 33, translation: 20 },
  { arabic: 40, translation: 22 },
];

export const TITLE_ARABIC_SIZE = 26;

// Translucent, because an opaque line background would cover the marks of the line above.
export const VERSE_HIGHLIGHT_COLOR = `${fixedColors.gold}4d`;

const LINE_HEIGHT_RATIOS = { quran: ARABIC_LINE_HEIGHT_RATIO, prayer: 2 };
const TRANSLATION_LINE_HEIGHT_RATIO = 1.5;

// Amiri Quran's marks reach 0.88 em below the baseline, which is 0.3 em outside the line box, and
// both platforms clip text at the edge of its padding.
const VERTICAL_PADDING_RATIO = 0.3;

/**
 * Returns the style for Arabic in `script` at `size`, for a Text with `allowFontScaling={false}`.
 * Android 14 scales a large line height less than its font size, which would make lines overlap,
 * so the system's scale is applied here to both.
 */
export function useArabicStyle(script, size) {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.round(size * Math.min(fontScale, COMPACT_FONT_SCALE));
  return {
    fontFamily: arabicFonts[script],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[script]),
    paddingVertical: Math.round(fontSize * VERTICAL_PADDING_RATIO),
  };
}

export function getTranslationStyle(fontSize) {
  return { fontSize, lineHeight: Math.round(fontSize * TRANSLATION_LINE_HEIGHT_RATIO) };
}
