import {createContext, useMemo, useRef, useState} from 'react';

// The top margin keeps the field above an error message in view.
const TOP_MARGIN = 88;
const BOTTOM_MARGIN = 12;

/** Holds {scrollToView}, a new object whenever the viewport changes height. */
export const ScrollAreaContext = createContext(null);

const measureEdges = view =>
  new Promise(resolve =>
    view.measureInWindow((left, top, width, height) =>
      resolve({top, bottom: top + height}),
    ),
  );

/** The shortest scroll that shows `target`. Its bottom edge has priority. */
export const getScrollDistance = (target, viewport) =>
  Math.max(
    target.bottom + BOTTOM_MARGIN - viewport.bottom,
    Math.min(target.top - TOP_MARGIN - viewport.top, 0),
  );

/**
 * Tracks a ScrollView or FlatList, which takes `scrollProps`. `scrollArea` is
 * the value for ScrollAreaContext.
 */
export const useScrollArea = () => {
  const scrollable = useRef(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const scrollArea = useMemo(() => {
    const scrollToView = async view => {
      if (viewportHeight === 0) {
        return;
      }
      const scrollView = scrollable.current.getScrollResponder();
      const [target, viewport] = await Promise.all(
        [view, scrollView.getNativeScrollRef()].map(measureEdges),
      );
      const distance = getScrollDistance(target, viewport);
      if (distance !== 0) {
        const y = Math.max(scrollOffset.current + distance, 0);
        scrollView.scrollTo({y, animated: false});
      }
    };
    return {scrollToView};
  }, [viewportHeight]);

  return {
    scrollArea,
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    scrollProps: {
      ref: scrollable,
      scrollEventThrottle: 16,
      onScroll: ({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({nativeEvent}) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
};
