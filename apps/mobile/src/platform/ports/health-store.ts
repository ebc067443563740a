import type { DailyValue, HealthStoreType, SleepInterval, TimeRange } from '@daymark/domain';

export type HealthStoreId = 'healthKit' | 'healthConnect';

/** `installRequired` means that Health Connect must be installed or updated. */
export type HealthStoreAvailability = 'available' | 'installRequired' | 'unavailable';

/** `undisclosed` is HealthKit's state after a request: it never reveals whether reading was allowed. */
export type HealthReadPermission = 'notRequested' | 'granted' | 'denied' | 'undisclosed';

export type HealthWalk = TimeRange & { id: string; stepCount: number };

/** Apple Health or Health Connect. Every method but `getAvailability` and `openSettings` needs an available store. */
export interface HealthStore {
  readonly id: HealthStoreId;
  getAvailability(): Promise<HealthStoreAvailability>;
  /** Health Connect does not distinguish `notRequested` from `denied`. */
  getReadPermission(type: HealthStoreType): Promise<HealthReadPermission>;
  requestReadPermission(types: readonly HealthStoreType[]): Promise<void>;
  hasWritePermission(): Promise<boolean>;
  requestWritePermission(): Promise<void>;
  readSleepIntervals(range: TimeRange): Promise<SleepInterval[]>;
  /** Returns the store's own merged total of each local date that has steps from a source other than this app. */
  readDailySteps(range: TimeRange): Promise<DailyValue[]>;
  /** Returns every measurement in °C, so a date can repeat. */
  readBodyTemperatures(range: TimeRange): Promise<DailyValue[]>;
  /** Returns every dose in micrograms, so a date can repeat. */
  readVitaminDIntakes(range: TimeRange): Promise<DailyValue[]>;
  /** Writes the steps and the duration. Writing one `walk.id` again adds nothing. */
  writeWalk(walk: HealthWalk): Promise<void>;
  /** Opens the store's permission settings, or its store listing if it must be installed. */
  openSettings(): Promise<void>;
}
