import type { LocalDate } from '@daymark/domain';
import { DEFAULT_SHARING, type SharingKey, type SharingPreference } from './profile';

/** `changes` are in order of arrival. */
export function isSharingEnabled(changes: SharingPreference[], key: SharingKey): boolean {
  return changes.filter((change) => change.key === key).at(-1)?.isEnabled ?? DEFAULT_SHARING[key];
}

/**
 * Returns whether a value dated `date` may be read and uploaded now. It may not while `key` is off, nor if it is dated
 * in a past period in which `key` was off; such a period includes the dates of both changes.
 */
export function isDateShared(changes: SharingPreference[], key: SharingKey, date: LocalDate): boolean {
  let disabledSince: LocalDate | null = null;
  for (const change of changes) {
    if (change.key !== key) continue;
    if (!change.isEnabled) {
      if (disabledSince === null || change.date < disabledSince) disabledSince = change.date;
    } else if (disabledSince !== null) {
      if (disabledSince <= date && date <= change.date) return false;
      disabledSince = null;
    }
  }
  return isSharingEnabled(changes, key);
}
