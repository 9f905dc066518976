import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { setFooterHeight } from '../store/useToastStore';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../theme';
import { FontScaleLimitContext } from './AppText';

export function ScreenFooter({ children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isFocused, height]);

  return (
    <View style={styles.footer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={styles.content}>
        <FontScaleLimitContext value={COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>
      </View>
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
