import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { ArabicText } from './ArabicText';
import { attachPauseMarks } from './attachPauseMarks';

/** Arabic in a tinted box, for sheets. */
export function VerseBox({ script, size, children }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <ArabicText script={script} size={size} style={script === 'quran' && styles.verse}>
        {attachPauseMarks(children)}
      </ArabicText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Amiri Quran sits low in its line, to leave room for stacked marks.
  verse: { marginBottom: spacing.sm },
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
}));
