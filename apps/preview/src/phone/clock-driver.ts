import type { FakeClock } from '@daymark/mobile/src/platform/fakes/clock';

export type ClockDriver = {
  /** While true, the clock moves only through `advance`. */
  isPaused: boolean;
};

const TICK_INTERVAL_MS = 8;

/** Advances `clock` in real time. */
export function startClockDriver(clock: FakeClock): ClockDriver {
  const driver = { isPaused: false };
  let previousTickMs = Math.round(performance.now());
  setInterval(() => {
    const elapsedMs = Math.round(performance.now()) - previousTickMs;
    previousTickMs += elapsedMs;
    if (!driver.isPaused) clock.advance(elapsedMs);
  }, TICK_INTERVAL_MS);
  return driver;
}
