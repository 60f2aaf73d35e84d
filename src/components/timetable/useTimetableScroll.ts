import { useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const EDGE_ZONE_HEIGHT = 56;
const EDGE_SCROLL_STEP = 6;

/** Opens a ScrollView at `initialOffset`, and scrolls it for a drag that reaches an edge. */
export function useTimetableScroll(initialOffset: number) {
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function scrollToOffset(offset: number) {
    const { contentHeight, viewportHeight } = metricsRef.current;
    metricsRef.current.offset = Math.max(0, Math.min(offset, contentHeight - viewportHeight));
    scrollRef.current?.scrollTo({ y: metricsRef.current.offset, animated: false });
  }

  /** Scrolls one step if a drag at `viewportY` has moved by `translationY` into an edge zone. */
  function scrollNearEdge(viewportY: number, translationY: number) {
    const { offset, viewportHeight } = metricsRef.current;
    if (translationY < -EDGE_SCROLL_STEP && viewportY < EDGE_ZONE_HEIGHT) {
      scrollToOffset(offset - EDGE_SCROLL_STEP);
    } else if (translationY > EDGE_SCROLL_STEP && viewportY > viewportHeight - EDGE_ZONE_HEIGHT) {
      scrollToOffset(offset + EDGE_SCROLL_STEP);
    }
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      metricsRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      metricsRef.current.viewportHeight = nativeEvent.layout.height;
    },
    onContentSizeChange: (_width, contentHeight) => {
      const isFirstLayout = metricsRef.current.contentHeight === 0;
      metricsRef.current.contentHeight = contentHeight;
      if (isFirstLayout) scrollToOffset(initialOffset);
    },
  };

  return { scrollRef, scrollProps, scrollNearEdge, getOffset: () => metricsRef.current.offset };
}

export type TimetableScroll = ReturnType<typeof useTimetableScroll>;
