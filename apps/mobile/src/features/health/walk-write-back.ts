import { isSharingEnabled, type SyncRecord } from '@daymark/contracts';
import { type AccountStore, defineStoredValue, listRecordChanges, listRecords, listSharingChanges } from '../../data';
import type { HealthStore, HealthWalk } from '../../platform/ports/health-store';

type WalkWriteBack = {
  /** When this account first asked for permission. Earlier walks are not written. */
  requestedAt: string;
  /** The walks that were written, or skipped because writing was off at the time. */
  handledWalkIds: string[];
  /** Every task result up to this position has been handled, so a launch reads only the later ones. */
  handledPosition: number;
};

export const WALK_WRITE_BACK = defineStoredValue<WalkWriteBack | null>('walkWriteBack', null);

export async function enableWalkWriteBack(store: AccountStore, healthStore: HealthStore): Promise<void> {
  await healthStore.requestWritePermission();
  if (store.values.get(WALK_WRITE_BACK)) return;
  store.values.set(WALK_WRITE_BACK, {
    requestedAt: store.clock.getNow().toISOString(),
    handledWalkIds: [],
    handledPosition: 0,
  });
}

function toHealthWalk({ id, payload }: SyncRecord<'taskResult'>): HealthWalk[] {
  const { stepCount, walkDurationSec } = payload.scores;
  if (payload.taskType !== 'walk' || !payload.valid || !stepCount || !walkDurationSec) return [];
  const start = new Date(payload.startedAt);
  return [{ id, stepCount, start, end: new Date(start.getTime() + walkDurationSec * 1000) }];
}

/** Writes each valid walking test that has not been handled. If a write fails, the next call tries it again. */
export async function writeBackWalks(store: AccountStore, healthStore: HealthStore): Promise<void> {
  const writeBack = store.values.get(WALK_WRITE_BACK);
  if (!writeBack) return;
  const { requestedAt, handledWalkIds, handledPosition } = writeBack;
  const { dates, lastPosition } = listRecordChanges(store, 'taskResult', handledPosition);
  if (dates.length === 0) return;
  const walks = listRecords(store, 'taskResult', { from: dates.sort()[0] })
    .flatMap(toHealthWalk)
    .filter(({ id, start }) => start >= new Date(requestedAt) && !handledWalkIds.includes(id));

  for (const walk of walks) {
    if ((await healthStore.hasWritePermission()) && isSharingEnabled(listSharingChanges(store), 'walkWriteBack')) {
      await healthStore.writeWalk(walk);
    }
    handledWalkIds.push(walk.id);
    store.values.set(WALK_WRITE_BACK, { requestedAt, handledWalkIds, handledPosition });
  }
  store.values.set(WALK_WRITE_BACK, { requestedAt, handledWalkIds, handledPosition: lastPosition });
}
