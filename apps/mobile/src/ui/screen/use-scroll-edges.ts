import { useCallback, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

export type Viewport = { offset: number; viewHeight: number };

type ScrollEdges = {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  scrollProps: ScrollViewProps;
  getViewport(): Viewport;
};

/** Content that is hidden by less than this is only padding. */
const EDGE_TOLERANCE = SPACING.lg;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** Tells on which sides a scroll view, given `scrollProps`, has content out of view. */
export function useScrollEdges(): ScrollEdges {
  const metrics = useRef({ offset: 0, viewHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { offset, viewHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasContentAbove(offset > EDGE_TOLERANCE);
    setHasContentBelow(contentHeight - viewHeight - offset > EDGE_TOLERANCE);
  }

  return {
    hasContentAbove,
    hasContentBelow,
    getViewport: useCallback(() => metrics.current, []),
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
