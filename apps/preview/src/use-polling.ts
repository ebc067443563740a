import { useEffect, useReducer } from 'react';

const POLLING_INTERVAL_MS = 250;

/** Re-renders at an interval, because the fakes are plain mutable objects. Returns a function that re-renders now. */
export function usePolling(): () => void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(rerender, POLLING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return rerender;
}
