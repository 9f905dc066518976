import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../theme';

export function ScreenFooter({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
