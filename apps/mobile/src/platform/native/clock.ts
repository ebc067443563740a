import { toLocalDate, toLocalTime } from '@daymark/domain';
import { getCalendars } from 'expo-localization';
import type { Clock } from '../ports/clock';

export function createNativeClock(): Clock {
  return {
    getNow: () => new Date(),
    getLocalNow() {
      const now = new Date();
      return { date: toLocalDate(now), time: toLocalTime(now) };
    },
    getMonotonicMs: () => performance.now(),
    // timeZone is null only in browsers.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    schedule(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
