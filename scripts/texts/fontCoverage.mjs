import { createRequire } from 'node:module';

import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const FONT_FILES = {
  quran: '@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
  prayer: '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
};

// The Reader appends a no-break space, U+06DD and Arabic-Indic digits to each row.
const MARKER_CHARACTERS =
  '\u00A0\u06DD\u0660\u0661\u0662\u0663\u0664\u0665\u0666\u0667\u0668\u0669';

function formatCodePoint(codePoint) {
  return `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Throws if the bundled font for `script` ('quran' or 'prayer') lacks a character of `texts`. */
export function checkFontCoverage(script, texts) {
  const font = openSync(require.resolve(FONT_FILES[script]));
  const missingCodePoints = [...new Set(texts.join('') + MARKER_CHARACTERS)]
    .map((character) => character.codePointAt(0))
    .filter((codePoint) => !font.hasGlyphForCodePoint(codePoint));
  if (missingCodePoints.length > 0) {
    const codePoints = missingCodePoints.map(formatCodePoint).join(', ');
    throw new Error(`${font.familyName} has no glyph for ${codePoints}`);
  }
}
