import { useRef, type Ref } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

/** A tap with tremor moves a little; it stays a tap up to this distance. */
const DRAG_THRESHOLD = 12;

/**
 * Returns the props of a view that reports horizontal drags as a fraction of its width, from 0 to 1. Taps reach its
 * children, and vertical drags reach the scroll view around it.
 */
export function useHorizontalDrag(onDrag: (fraction: number) => void): ViewProps & { ref: Ref<View> } {
  const viewRef = useRef<View>(null);
  const start = useRef({ pageX: 0, pageY: 0 });
  const bounds = useRef({ left: 0, width: 1 });

  function reportDrag({ nativeEvent }: GestureResponderEvent): void {
    const { left, width } = bounds.current;
    onDrag(Math.min(Math.max((nativeEvent.pageX - left) / width, 0), 1));
  }

  return {
    ref: viewRef,
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      start.current = { pageX, pageY };
      viewRef.current?.measureInWindow((left, _top, width) => {
        bounds.current = { left, width };
      });
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
      Math.abs(pageX - start.current.pageX) > Math.max(DRAG_THRESHOLD, Math.abs(pageY - start.current.pageY)),
    // Returning true keeps Android's scroll view from taking a drag that drifts vertically.
    onResponderGrant: () => true,
    onResponderMove: reportDrag,
    onResponderTerminationRequest: () => false,
  };
}
