import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Moves the screen reader to the element with the returned ref, on mount and whenever `focusKey` changes. */
export function useAccessibilityFocus<Element extends HostInstance>(focusKey?: unknown): RefObject<Element | null> {
  const elementRef = useRef<Element>(null);
  useEffect(() => {
    // react-native-web does not implement sendAccessibilityEvent.
    if (elementRef.current) AccessibilityInfo.sendAccessibilityEvent?.(elementRef.current, 'focus');
  }, [focusKey]);
  return elementRef;
}
