import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';
import { SPACING } from '../theme/tokens';
import type { Viewport } from './use-scroll-edges';

/** Leaves room for the error or hint under a field. */
const FIELD_MARGIN = SPACING.page;

/**
 * Scrolls the focused field above the keyboard and the footer, which iOS does not do when a scroll view shrinks.
 * Returns the scroll view's `innerViewRef`.
 */
export function useFocusedFieldScrolling(
  scrollRef: RefObject<ScrollView | null>,
  getViewport: () => Viewport,
): RefObject<View> {
  const contentRef = useRef<View>(null);
  useEffect(() => {
    function scrollToField(top: number, height: number): void {
      const { offset, viewHeight } = getViewport();
      const minimumOffset = Math.min(top, top + height + FIELD_MARGIN - viewHeight);
      if (offset < minimumOffset) scrollRef.current?.scrollTo({ y: minimumOffset });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // measureLayout does not call back for a field of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (...[, top, , height]) =>
        scrollToField(top, height),
      );
    });
    return () => subscription.remove();
  }, [scrollRef, getViewport]);
  return contentRef as RefObject<View>;
}
