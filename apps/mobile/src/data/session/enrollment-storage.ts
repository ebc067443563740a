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

/** A value dated in the future was written under a wrong clock, and would otherwise outlast the lifetime. */
export function clearExpiredEnrollment(enrollmentValues: ValueStore, clock: Clock): void {
  const nowMs = clock.getNow().getTime();
  const isExpired = enrollmentValues
    .listEntries()
    .some(({ createdAt }) => Math.abs(nowMs - Date.parse(createdAt)) >= ENROLLMENT_LIFETIME_MS);
  if (isExpired) clearEnrollment(enrollmentValues);
}

export function copyEnrollment(enrollmentValues: ValueStore, accountValues: ValueStore): void {
  accountValues.database.transact(() => {
    for (const { definition } of enrollmentValues.listEntries())
      accountValues.set(definition, enrollmentValues.get(definition));
  });
}
