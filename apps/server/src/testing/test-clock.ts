import type { Clock } from '../services';

export type TestClock = Clock & { set(instant: Date | string): void; advance(durationMs: number): void };

/** Returns a clock that moves only through `set` and `advance`. */
export function createTestClock(initialInstant: Date | string): TestClock {
  let timeMs = new Date(initialInstant).getTime();
  return {
    now: () => new Date(timeMs),
    set(instant) {
      timeMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}
