import type { Account, RecordType, SyncRecord } from '@daymark/contracts';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { AccountStore } from '../account-store';
import { ACCOUNT, isCollectionPaused } from '../account/consent-state';
import { getProfile, type PartialProfile } from '../account/profile';
import type { StoredValue, ValueStore } from '../database/value-store';
import { listRecords, type RecordQuery } from '../records/record-repository';
import { useAccountStore } from './use-session';

/**
 * Returns the result of `query`, and renders again when anything that it read changes.
 * `query` also runs whenever its identity changes, so pass a module-level function or use `useCallback`.
 */
export function useLocalQuery<Result>(query: (store: AccountStore) => Result): Result {
  const store = useAccountStore();
  const getResult = useMemo(() => store.database.createLiveQuery(() => query(store)), [store, query]);
  return useSyncExternalStore(store.database.subscribe, getResult);
}

export function useRecords<Type extends RecordType>(
  type: Type,
  { from, to, isNewestFirst, limit }: RecordQuery = {},
): SyncRecord<Type>[] {
  return useLocalQuery(
    useCallback(
      (store) => listRecords(store, type, { from, to, isNewestFirst, limit }),
      [type, from, to, isNewestFirst, limit],
    ),
  );
}

/** Reads from any value store, such as `useEnrollmentValues()`. `definition` must keep its identity. */
export function useValueIn<Value>(values: ValueStore, definition: StoredValue<Value>): Value {
  const getValue = useMemo(() => values.database.createLiveQuery(() => values.get(definition)), [values, definition]);
  return useSyncExternalStore(values.database.subscribe, getValue);
}

/** Reads a value of the signed-in account. Write it with `store.values.set`. */
export function useStoredValue<Value>(definition: StoredValue<Value>): Value {
  return useValueIn(useAccountStore().values, definition);
}

export function useProfile(): PartialProfile {
  return useLocalQuery(getProfile);
}

/** Returns null while the first consent is still held on the phone. */
export function useAccount(): Account | null {
  return useStoredValue(ACCOUNT);
}

export function useIsCollectionPaused(studyId?: string): boolean {
  return useLocalQuery(useCallback((store) => isCollectionPaused(store, studyId), [studyId]));
}
