import { useRef } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a press handler that calls `onPress` once for a double tap, which tremor makes common. Presses are also
 * ignored while a promise that `onPress` returned is pending. With `isMountedByTap`, the tap that mounted the control
 * counts as the first of the two.
 */
export function useSinglePress(onPress: () => unknown, { isMountedByTap = false } = {}): () => void {
  const { clock } = usePlatform();
  const lastPressMs = useRef(isMountedByTap ? clock.getMonotonicMs() : -Infinity);
  const isPending = useRef(false);

  return () => {
    const nowMs = clock.getMonotonicMs();
    if (isPending.current || nowMs - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = nowMs;
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      void result.finally(() => {
        isPending.current = false;
      });
    }
  };
}
