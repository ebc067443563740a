import { HEALTH_STORE_TYPES } from '@daymark/domain';
import type { AccountStore } from '../../data';
import type { HealthStore } from '../../platform/ports/health-store';
import { updateTypeLink } from './health-link';
import { importHealthSamples } from './import-health-samples';
import { writeBackWalks } from './walk-write-back';

const latestRunByStore = new WeakMap<AccountStore, Promise<void>>();

async function runSynchronization(store: AccountStore, healthStore: HealthStore): Promise<void> {
  if ((await healthStore.getAvailability()) !== 'available') return;
  for (const type of HEALTH_STORE_TYPES) {
    try {
      await importHealthSamples(store, healthStore, type);
    } catch {
      updateTypeLink(store, type, { outcome: 'failed' });
    }
  }
  await writeBackWalks(store, healthStore);
}

/**
 * Reads the linked types and writes new walks back. Runs are serialized, so an older total never replaces a newer one
 * and no walk is written twice. It never rejects: a run that fails, or that a sign-out ends, leaves its work to the next.
 */
export function synchronizeHealth(store: AccountStore, healthStore: HealthStore): Promise<void> {
  const previousRun = latestRunByStore.get(store) ?? Promise.resolve();
  const run = previousRun.then(() => runSynchronization(store, healthStore)).catch(() => undefined);
  latestRunByStore.set(store, run);
  return run;
}
