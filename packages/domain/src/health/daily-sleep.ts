import { addDays, type DailyValue, type LocalDate, MS_PER_HOUR, MS_PER_MINUTE, toLocalDate } from '../local-date';
import { sumByDate } from './daily-aggregation';

export type SleepInterval = { start: Date; end: Date; stage: 'inBed' | 'awake' | 'asleep' };

type SleepSession = { startMs: number; endMs: number; asleepMs: number };

/** An awakening of up to this length does not end a session. */
const MAXIMUM_AWAKENING_MS = MS_PER_HOUR;

/** A session that starts at or after this local hour is part of the coming night. */
const NIGHT_START_HOUR = 18;

/** Returns the union of the asleep intervals, so that time recorded by two devices counts once. */
function mergeIntoSessions(intervals: SleepInterval[]): SleepSession[] {
  const asleepIntervals = intervals
    .filter(({ start, end, stage }) => stage === 'asleep' && end > start)
    .map(({ start, end }) => ({ startMs: start.getTime(), endMs: end.getTime() }))
    .sort((first, second) => first.startMs - second.startMs);

  const sessions: SleepSession[] = [];
  for (const { startMs, endMs } of asleepIntervals) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > MAXIMUM_AWAKENING_MS) {
      sessions.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}

function getSessionDate({ startMs, endMs }: SleepSession): LocalDate {
  const start = new Date(startMs);
  return start.getHours() >= NIGHT_START_HOUR ? addDays(toLocalDate(start), 1) : toLocalDate(new Date(endMs));
}

/**
 * Returns the elapsed minutes asleep per date, in date order. A night is dated by the morning on which it ends and a
 * daytime nap by its own date, in the process's local time zone. A date without an asleep interval has no value.
 */
export function computeDailySleepMinutes(intervals: SleepInterval[]): DailyValue[] {
  const sessionMinutes = mergeIntoSessions(intervals).map((session) => ({
    date: getSessionDate(session),
    value: session.asleepMs / MS_PER_MINUTE,
  }));
  return sumByDate(sessionMinutes).map(({ date, value }) => ({ date, value: Math.round(value) }));
}
