import { toLocalDate, toLocalTime } from '@daymark/domain';
import { getCalendars } from 'expo-localization';
import type { Clock, LocalDateTime } from '../ports/clock';

// timeZone is null only in browsers.
const getTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** Reads the wall clock through Intl, which asks the system for its time zone on each call. */
function formatLocalDateTime(instant: Date): LocalDateTime {
  const text = instant.toLocaleString('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const [month, day, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function createNativeClock(): Clock {
  const launchTimeZone = getTimeZone();
  return {
    getNow: () => new Date(),
    getLocalNow() {
      const now = new Date();
      // Hermes caches the UTC offset of Date's local getters, and React Native does not reset it after travel.
      if (getTimeZone() !== launchTimeZone) return formatLocalDateTime(now);
      return { date: toLocalDate(now), time: toLocalTime(now) };
    },
    getMonotonicMs: () => performance.now(),
    getTimeZone,
    schedule(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
