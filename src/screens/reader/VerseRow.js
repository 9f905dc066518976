import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radius, spacing } from '../../theme';
import { getTranslationStyle, VERSE_HIGHLIGHT_COLOR } from '../../theme/readerTypography';
import { ArabicText } from './ArabicText';
import { attachPauseMarks } from './attachPauseMarks';
import { useMeaningAction } from './useMeaningAction';
import { useTextSize } from './useTextSize';
import { VerseMarker } from './VerseMarker';

/** One verse or invocation on its own lines, with its translation if `isTranslationShown`. */
export function VerseRow({ row, isTranslationShown, isHighlighted, onVersePress, onShowMeaning }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const textSize = useTextSize();
  const meaningAction = useMeaningAction(() => onShowMeaning(row.key));
  const translation = isTranslationShown ? row.translation[i18n.language] : null;
  const isVerse = row.script === 'quran';
  return (
    <Pressable
      testID={`verse-${row.key}`}
      aria-selected={isHighlighted}
      onPress={() => onVersePress?.(row.key)}
      onLongPress={() => onShowMeaning(row.key)}
      style={[
        styles.row,
        translation && styles.translatedRow,
        row.isRefrain && styles.refrain,
        isHighlighted && styles.highlighted,
      ]}
      {...meaningAction}
    >
      <ArabicText
        script={row.script}
        size={textSize.arabic}
        align={isVerse ? 'justify' : 'center'}
        color={row.isRefrain ? 'primary' : 'text'}
        style={!isVerse && !translation && styles.invocation}
      >
        {attachPauseMarks(row.arabic)}
        {!row.isRefrain && <VerseMarker number={row.number} />}
      </ArabicText>
      {translation ? (
        <AppText
          color="textMuted"
          align={isVerse ? 'left' : 'center'}
          style={getTranslationStyle(textSize.translation)}
        >
          {isVerse ? `${row.number}. ${translation}` : translation}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  translatedRow: { paddingBottom: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
  invocation: { marginBottom: -spacing.sm },
  refrain: {
    marginTop: spacing.lg,
    marginHorizontal: 0,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
  highlighted: { borderRadius: radius.control, backgroundColor: VERSE_HIGHLIGHT_COLOR },
}));
