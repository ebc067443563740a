import { DEFAULT_REMINDER_TIME, type Profile, type ProfileField } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { listRecords } from '../records/record-repository';
import { saveRecords } from '../records/save-record';

/** A field is absent until the participant has given it. */
export type PartialProfile = Partial<Profile> & Pick<Profile, 'reminderTime'>;

function getSavedFields(store: AccountStore): Partial<Profile> {
  return Object.fromEntries(listRecords(store, 'profileField').map(({ payload }) => [payload.field, payload.value]));
}

export function getProfile(store: AccountStore): PartialProfile {
  return { reminderTime: DEFAULT_REMINDER_TIME, ...getSavedFields(store) };
}

/** Saves one record for each field of `changes` that differs from the saved profile. */
export function saveProfile(store: AccountStore, changes: Partial<Profile>): void {
  const savedFields: Record<string, unknown> = getSavedFields(store);
  const changedFields = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && value !== savedFields[field],
  );
  saveRecords(
    store,
    changedFields.map(([field, value]) => ({ type: 'profileField', payload: { field, value } as ProfileField })),
  );
}
