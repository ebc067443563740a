import { useEffect } from 'react';
import {
  type AccountStore,
  listRecords,
  listSharingChanges,
  useAccountStore,
  useIsCollectionPaused,
  useLocalQuery,
} from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { synchronizeHealth } from './health-sync';

function countSharingChanges(store: AccountStore): number {
  return listSharingChanges(store).length;
}

function findLatestWalkId(store: AccountStore): string | undefined {
  const [record] = listRecords(store, 'taskResult', { isNewestFirst: true, limit: 1 });
  return record?.payload.taskType === 'walk' ? record.id : undefined;
}

/** Synchronizes with the health store on launch, on foreground, after a walk, and when consent or sharing changes. */
export function useHealthSync(): void {
  const store = useAccountStore();
  const { healthStore, lifecycle } = usePlatform();
  const isPaused = useIsCollectionPaused();
  const sharingChangeCount = useLocalQuery(countSharingChanges);
  const latestWalkId = useLocalQuery(findLatestWalkId);

  useEffect(() => {
    void synchronizeHealth(store, healthStore);
    return lifecycle.subscribe((state) => {
      if (state === 'active') void synchronizeHealth(store, healthStore);
    });
  }, [store, healthStore, lifecycle, isPaused, sharingChangeCount, latestWalkId]);
}
