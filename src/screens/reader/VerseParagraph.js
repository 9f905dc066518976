import { Fragment } from 'react';
import { Text } from 'react-native';

import { VERSE_HIGHLIGHT_COLOR } from '../../theme/readerTypography';
import { ArabicText } from './ArabicText';
import { attachPauseMarks } from './attachPauseMarks';
import { useMeaningAction } from './useMeaningAction';
import { useTextSize } from './useTextSize';
import { VerseMarker } from './VerseMarker';

/** Verses that run on in one paragraph, as in a printed mushaf. */
export function VerseParagraph({ rows, align, highlightedVerseKey, onVersePress, onShowMeaning }) {
  const textSize = useTextSize();
  // A span cannot have accessibility actions, so the paragraph has one for all its verses.
  const actionRow = rows.find(({ key }) => key === highlightedVerseKey) ?? rows[0];
  const meaningAction = useMeaningAction(() => onShowMeaning(actionRow.key));
  return (
    <ArabicText script="quran" size={textSize.arabic} align={align} accessible {...meaningAction}>
      {rows.map(({ key, arabic, number }, index) => (
        <Fragment key={key}>
          {index > 0 && ' '}
          <Text
            testID={`verse-${key}`}
            suppressHighlighting
            onPress={() => onVersePress?.(key)}
            onLongPress={() => onShowMeaning(key)}
            style={key === highlightedVerseKey && { backgroundColor: VERSE_HIGHLIGHT_COLOR }}
          >
            {attachPauseMarks(arabic)}
            <VerseMarker number={number} />
          </Text>
        </Fragment>
      ))}
    </ArabicText>
  );
}
