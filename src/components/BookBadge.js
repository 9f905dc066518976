import { arabicFonts } from '../theme';
import { AppText } from './AppText';
import { StarBadge } from './StarBadge';

// The first letter of each book's Arabic name, and how far to raise it to centre its bowl.
const BOOK_INITIALS = {
  quran: { letter: 'ق', riseRatio: 0.04 },
  cevsen: { letter: 'ج', riseRatio: 0.1 },
  hizb: { letter: 'ح', riseRatio: 0.1 },
};

export function BookBadge({ book, size = 48 }) {
  const { letter, riseRatio } = BOOK_INITIALS[book];
  const style = {
    fontFamily: arabicFonts.prayer,
    fontSize: size * 0.44,
    lineHeight: size,
    top: -size * riseRatio,
  };
  return (
    <StarBadge size={size}>
      <AppText color="primary" allowFontScaling={false} style={style}>
        {letter}
      </AppText>
    </StarBadge>
  );
}
