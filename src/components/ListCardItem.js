import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';

/** One item of a virtualised list, drawn so that the items together look like a RowGroup. */
export function ListCardItem({ index, itemCount, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      <View style={index > 0 && styles.separator}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
