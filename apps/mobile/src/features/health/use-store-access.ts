import { useState } from 'react';
import { useOnForeground } from '../../data';
import type { HealthStore, HealthStoreAvailability } from '../../platform/ports/health-store';
import { usePlatform } from '../../platform/ports/platform-context';
import { HEALTH_STORE_NAMES } from './health-link';

export type StoreAccess = { availability: HealthStoreAvailability; canWrite: boolean };

type StoreAccessControls = {
  /** Null until the store has answered. */
  access: StoreAccess | null;
  isBusy: boolean;
  error: string | null;
  /** Runs `action`, such as a permission request, reports its failure in `error`, and then checks `access` again. */
  runAction(action: () => Promise<void>): Promise<void>;
};

async function checkAccess(healthStore: HealthStore): Promise<StoreAccess> {
  try {
    const availability = await healthStore.getAvailability();
    return { availability, canWrite: availability === 'available' && (await healthStore.hasWritePermission()) };
  } catch {
    return { availability: 'unavailable', canWrite: false };
  }
}

/** Checks the store on mount and on foreground, because its settings change outside the app. */
export function useStoreAccess(): StoreAccessControls {
  const { healthStore } = usePlatform();
  const [access, setAccess] = useState<StoreAccess | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  useOnForeground(() => void checkAccess(healthStore).then(setAccess));

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    try {
      await action();
    } catch {
      setError(`We couldn’t open ${HEALTH_STORE_NAMES[healthStore.id]}. Please try again.`);
    }
    setAccess(await checkAccess(healthStore));
    setIsBusy(false);
  }

  return { access, isBusy, error, runAction };
}
