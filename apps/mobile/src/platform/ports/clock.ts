import type { LocalDate, LocalTime } from '@daymark/domain';

export type LocalDateTime = { date: LocalDate; time: LocalTime };

export interface Clock {
  getNow(): Date;
  /** The wall clock in the phone's current time zone. */
  getLocalNow(): LocalDateTime;
  /** Milliseconds from an arbitrary origin; unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
}
