import { Text } from 'react-native';

import { useTheme } from '../../theme';

const NO_BREAK_SPACE = '\u00a0';
const END_OF_AYAH = '\u06dd';
const ARABIC_INDIC_ZERO = 0x0660;

function formatArabicDigits(number) {
  return String(number).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
}

/** A span for ArabicText. Both fonts draw the digits that follow U+06DD inside its ornament. */
export function VerseMarker({ number }) {
  const { colors } = useTheme();
  return (
    <Text style={{ color: colors.primary }}>
      {NO_BREAK_SPACE + END_OF_AYAH + formatArabicDigits(number)}
    </Text>
  );
}
