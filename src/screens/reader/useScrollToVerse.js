import { useCallback, useEffect, useRef } from 'react';

import { getTextFractionBefore } from './pageBlocks';

// The offset of a verse is an estimate, so the scroll stops this many points above it.
const TOP_MARGIN = 64;
// Above a sura's first verse, it also shows the frame and the basmala.
const SURA_TOP_MARGIN = 170;

/**
 * Scrolls a page when the start of the verse `verseKey` is outside the top `visibleRatio` of its
 * viewport. A span has no layout, so the verse's offset is estimated from its share of the block's
 * text. `blockRef` goes on the view of `blockRows`, the block that holds the verse.
 */
export function useScrollToVerse({ verseKey, blockRows, viewportHeight, visibleRatio }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const blockRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const textFraction = blockRows ? getTextFractionBefore(blockRows, verseKey) : null;
  const topMargin = textFraction === 0 && blockRows[0].suraStart ? SURA_TOP_MARGIN : TOP_MARGIN;

  const scrollToVerse = useCallback(() => {
    if (!verseKey || textFraction === null || !viewportHeight) return;
    blockRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const verseOffset = top + textFraction * height;
      const distance = verseOffset - scrollOffsetRef.current;
      if (distance >= 0 && distance <= viewportHeight * visibleRatio) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, verseOffset - topMargin) });
    });
  }, [verseKey, textFraction, topMargin, viewportHeight, visibleRatio]);

  useEffect(scrollToVerse, [scrollToVerse]);

  const scrollViewProps = {
    ref: scrollViewRef,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onContentSizeChange: scrollToVerse,
  };
  return { scrollViewProps, contentRef, blockRef };
}
