import { useRef } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a press handler that calls `onPress` once for a double tap, which tremor makes common. Presses are also
 * ignored while a promise that `onPress` returned is pending.
 */
export function useSinglePress(onPress: () => unknown): () => void {
  const { clock } = usePlatform();
  const lastPressMs = useRef(-Infinity);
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
