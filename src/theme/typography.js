export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.6 },
  cell: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const MAX_FONT_SCALE = 2;

/** Large text grows less than body text, as in the systems' own type scales. */
export const HEADING_FONT_SCALES = { display: 1.3, title: 1.4, figure: 1.6, header: 1.8, row: 1.8 };

/** The font scale limit for text inside a shape of fixed size, such as a ring or a header. */
export const COMPACT_FONT_SCALE = 1.3;

export const arabicFonts = { quran: 'AmiriQuran', prayer: 'NotoNaskhArabic' };

export const ARABIC_LINE_HEIGHT_RATIO = 2.35;
