import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReaderPage } from './ReaderPage';

/**
 * A right-to-left pager controlled by `pageIndex`. Only that page and its two neighbours are
 * mounted. The remaining props go to ReaderPage.
 */
export function ReaderPager({ pageIds, pageIndex, onPageIndexChange, ...pageProps }) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState();
  return (
    <View style={styles.pager} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <PageList
        // Scroll offsets are valid for one width and one list of pages.
        key={`${width}:${pageIds.length}:${pageIds[0]}`}
        pageIds={pageIds}
        pageIndex={pageIndex}
        onPageIndexChange={onPageIndexChange}
        width={width}
        height={height}
        pageProps={pageProps}
      />
    </View>
  );
}

function PageList({ pageIds, pageIndex, onPageIndexChange, width, height, pageProps }) {
  const listRef = useRef(null);
  const shownIndexRef = useRef(pageIndex);
  // True from a programmatic scroll until it arrives: the events in between are not swipes.
  const isJumpingRef = useRef(false);

  useEffect(() => {
    if (pageIndex === shownIndexRef.current) return;
    shownIndexRef.current = pageIndex;
    isJumpingRef.current = true;
    listRef.current.scrollToOffset({ offset: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  function handleScroll(event) {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    // A list on a hidden screen has no width and reports offset 0, which is not a swipe.
    if (layoutMeasurement.width === 0) return;
    const index = Math.round(contentOffset.x / width);
    if (index === shownIndexRef.current) {
      isJumpingRef.current = false;
    } else if (!isJumpingRef.current && pageIds[index] !== undefined) {
      shownIndexRef.current = index;
      onPageIndexChange(index);
    }
  }

  const renderPage = ({ item: pageId, index }) => (
    <View style={{ width, height }} aria-hidden={index !== pageIndex}>
      {Math.abs(index - pageIndex) <= 1 && (
        <ReaderPage pageId={pageId} height={height} {...pageProps} />
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      testID="reader-pager"
      data={pageIds}
      keyExtractor={(pageId) => pageId}
      renderItem={renderPage}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      horizontal
      inverted
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      // The list reads this at its first layout, by which time the page may have changed.
      initialScrollIndex={pageIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onScrollBeginDrag={() => {
        isJumpingRef.current = false;
      }}
    />
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
