import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { ArabicText } from './ArabicText';

/** Arabic in a tinted box, for sheets. */
export function VerseBox({ script, size, children }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <ArabicText script={script} size={size}>
        {children}
      </ArabicText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
}));
