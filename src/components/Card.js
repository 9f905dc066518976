import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A hairline card. With `onPress` the whole card is a button. */
export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
