import { isSharingEnabled } from '@daymark/contracts';
import { HEALTH_STORE_TYPES, type HealthStoreType, type LocalDate } from '@daymark/domain';
import { type AccountStore, defineStoredValue, listSharingChanges } from '../../data';
import type { HealthStore, HealthStoreId } from '../../platform/ports/health-store';

export const HEALTH_STORE_NAMES: Record<HealthStoreId, string> = {
  healthKit: 'Apple Health',
  healthConnect: 'Health Connect',
};

export type ReadOutcome = 'dataFound' | 'noDataFound' | 'notRequested' | 'denied' | 'failed';

/** `outcome` is that of the latest read, and null before the first. */
export type TypeLink = { outcome: ReadOutcome | null; lastSuccessDate: LocalDate | null };

/**
 * The types that this account has linked on this phone. The system grants permissions to the app, not to an account,
 * so they alone never start a read.
 */
export const HEALTH_LINKS = defineStoredValue<Partial<Record<HealthStoreType, TypeLink>>>('healthLinks', {});

export function updateTypeLink(store: AccountStore, type: HealthStoreType, changes: Partial<TypeLink>): void {
  const links = store.values.get(HEALTH_LINKS);
  store.values.set(HEALTH_LINKS, {
    ...links,
    [type]: { outcome: null, lastSuccessDate: null, ...links[type], ...changes },
  });
}

/** Asks for permission to read each type whose sharing is on, and links those types to the account. */
export async function linkHealthStore(store: AccountStore, healthStore: HealthStore): Promise<void> {
  const sharingChanges = listSharingChanges(store);
  const types = HEALTH_STORE_TYPES.filter((type) => isSharingEnabled(sharingChanges, type));
  if (types.length === 0) return;
  await healthStore.requestReadPermission(types);
  store.database.transact(() => types.forEach((type) => updateTypeLink(store, type, {})));
}
