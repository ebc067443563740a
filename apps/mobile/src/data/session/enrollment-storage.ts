import { MS_PER_DAY } from '@daymark/domain';
import type { Clock } from '../../platform/ports/clock';
import type { ValueStore } from '../database/value-store';

const ENROLLMENT_LIFETIME_MS = MS_PER_DAY;

/** Deletes every value of an enrollment that has no account yet. */
export function clearEnrollment(enrollmentValues: ValueStore): void {
  const entries = enrollmentValues.listEntries();
  if (entries.length === 0) return;
  enrollmentValues.database.transact(() => entries.forEach(({ definition }) => enrollmentValues.delete(definition)));
}

export function clearExpiredEnrollment(enrollmentValues: ValueStore, clock: Clock): void {
  const [oldestEntry] = enrollmentValues.listEntries();
  if (oldestEntry && clock.getNow().getTime() - Date.parse(oldestEntry.createdAt) >= ENROLLMENT_LIFETIME_MS) {
    clearEnrollment(enrollmentValues);
  }
}

export function copyEnrollment(enrollmentValues: ValueStore, accountValues: ValueStore): void {
  accountValues.database.transact(() => {
    for (const { definition } of enrollmentValues.listEntries())
      accountValues.set(definition, enrollmentValues.get(definition));
  });
}
