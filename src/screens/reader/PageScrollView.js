import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

// Lets the last line scroll clear of the floating meaning button.
const BOTTOM_PADDING = sizes.touchTarget + spacing.lg;

/**
 * A page's vertical scroll view. A tab at its lower edge shows while text remains below: a line can
 * end exactly at the edge, and a reader who then turns the page would skip verses.
 */
export function PageScrollView({
  height,
  onScroll,
  onContentSizeChange,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasTextBelow = contentHeight - BOTTOM_PADDING - spacing.xl > scrollOffset + height;

  function handleScroll(event) {
    setScrollOffset(event.nativeEvent.contentOffset.y);
    onScroll(event);
  }

  function handleContentSizeChange(_width, nextHeight) {
    setContentHeight(nextHeight);
    onContentSizeChange();
  }

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {hasTextBelow && (
        <View testID="more-text-tab" style={styles.tab}>
          <Icon name="chevron-down" color="goldText" size={sizes.iconSmall} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: BOTTOM_PADDING },
  tab: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
    pointerEvents: 'none',
  },
}));
