import { createHealthSample, getHealthSampleKey, type HealthSample, isDateShared } from '@daymark/contracts';
import {
  addDays,
  type DailyValue,
  type DateRange,
  getTrailingRange,
  type HealthStoreType,
  listDates,
  type LocalDate,
} from '@daymark/domain';
import { type AccountStore, getRecord, isCollectionPaused, listSharingChanges, saveRecords } from '../../data';
import type { HealthStore } from '../../platform/ports/health-store';
import { HEALTH_LINKS, updateTypeLink } from './health-link';
import { readDailyValues } from './read-daily-values';

const FIRST_READ_DAY_COUNT = 30;

/** Watches deliver their data late, so each read repeats this many days. */
const OVERLAP_DAY_COUNT = 7;

function getReadRange(lastSuccessDate: LocalDate | null, today: LocalDate): DateRange {
  if (lastSuccessDate === null) return getTrailingRange(today, FIRST_READ_DAY_COUNT);
  return { from: addDays(lastSuccessDate < today ? lastSuccessDate : today, -OVERLAP_DAY_COUNT), to: today };
}

/** Returns the runs of consecutive dates in `range` that may be collected now. */
function listCollectableRanges(store: AccountStore, type: HealthStoreType, range: DateRange): DateRange[] {
  if (isCollectionPaused(store)) return [];
  const sharingChanges = listSharingChanges(store);
  const ranges: DateRange[] = [];
  for (const date of listDates(range).filter((candidate) => isDateShared(sharingChanges, type, candidate))) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) lastRange.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

function saveChangedSamples(store: AccountStore, samples: HealthSample[], lastSuccessDate: LocalDate | null): void {
  const changedSamples = samples.filter((sample) => {
    const storedSample = getRecord(store, 'healthSample', getHealthSampleKey(sample))?.payload;
    if (!storedSample) return true;
    // A change of time zone moves the bounds of every date, and can move a night to another date.
    const wasFinishedInOtherTimeZone =
      storedSample.start !== sample.start && lastSuccessDate !== null && sample.date < lastSuccessDate;
    return storedSample.value !== sample.value && !wasFinishedInOtherTimeZone;
  });
  saveRecords(
    store,
    changedSamples.map((payload) => ({ type: 'healthSample', payload })),
  );
}

/** Reads one linked type and saves the values that changed. It never deletes a stored value. */
export async function importHealthSamples(
  store: AccountStore,
  healthStore: HealthStore,
  type: HealthStoreType,
): Promise<void> {
  const link = store.values.get(HEALTH_LINKS)[type];
  if (!link) return;
  const permission = await healthStore.getReadPermission(type);
  if (permission === 'denied' || permission === 'notRequested') {
    return updateTypeLink(store, type, { outcome: permission });
  }

  const today = store.clock.getLocalNow().date;
  const readRange = getReadRange(link.lastSuccessDate, today);
  const ranges = listCollectableRanges(store, type, readRange);
  const values: DailyValue[] = [];
  for (const range of ranges) values.push(...(await readDailyValues(healthStore, type, range)));

  // Sharing can be turned off, or collection paused, while the store answers.
  const isStillCollectable = JSON.stringify(listCollectableRanges(store, type, readRange)) === JSON.stringify(ranges);
  if (ranges.length === 0 || !isStillCollectable) return;

  // An empty answer from HealthKit may be a denial. Its dates are read again, in case access is allowed later.
  const isSuccess = permission === 'granted' || values.length > 0;
  store.database.transact(() => {
    saveChangedSamples(
      store,
      values.map((dailyValue) => createHealthSample({ ...dailyValue, type, source: healthStore.id })),
      link.lastSuccessDate,
    );
    updateTypeLink(store, type, {
      outcome: values.length > 0 ? 'dataFound' : 'noDataFound',
      lastSuccessDate: isSuccess ? today : link.lastSuccessDate,
    });
  });
}
