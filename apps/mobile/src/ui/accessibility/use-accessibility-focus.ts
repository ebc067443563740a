import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import { usePlatform } from '../../platform/ports/platform-context';

/** An effect can run before its native view is mounted or updated, and the focus event would then be lost. */
export const FOCUS_DELAY_MS = 100;

/** Moves the screen reader to the element with the returned ref, on mount and whenever `focusKey` changes. */
export function useAccessibilityFocus<Element extends HostInstance>(focusKey?: unknown): RefObject<Element | null> {
  const { clock } = usePlatform();
  const navigation = use(NavigationContext) as NativeStackNavigationProp<ParamListBase> | undefined;
  const elementRef = useRef<Element>(null);
  useEffect(() => {
    function focusElement(): void {
      if (!elementRef.current || navigation?.isFocused() === false) return;
      // react-native-web does not implement sendAccessibilityEvent.
      AccessibilityInfo.sendAccessibilityEvent?.(elementRef.current, 'focus');
    }
    const cancelTimer = clock.schedule(focusElement, FOCUS_DELAY_MS);
    // At the end of a transition the system focuses the first control, which is Back.
    const unsubscribe = navigation?.addListener('transitionEnd', focusElement);
    return () => {
      cancelTimer();
      unsubscribe?.();
    };
  }, [clock, navigation, focusKey]);
  return elementRef;
}
