import type { TimeRange } from '@daymark/domain';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  type FilterForSamples,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthStore, HealthWalk } from '../ports/health-store';
import { mapQuantitySample, mapSleepSample, mapStepStatistics } from './health-kit-mapping';

const IDENTIFIERS = {
  sleepMinutes: 'HKCategoryTypeIdentifierSleepAnalysis',
  steps: 'HKQuantityTypeIdentifierStepCount',
  bodyTempC: 'HKQuantityTypeIdentifierBodyTemperature',
  vitaminDIntakeMcg: 'HKQuantityTypeIdentifierDietaryVitaminD',
} as const;
const WRITE_IDENTIFIERS = [IDENTIFIERS.steps, 'HKWorkoutTypeIdentifier'] as const;
const NO_LIMIT = 0;

// The app's page in Settings has no health permissions; the Health app does.
const HEALTH_APP_URL = 'x-apple-health://';

function createFilter({ start, end }: TimeRange): FilterForSamples {
  return { date: { startDate: start, endDate: end } };
}

/** HealthKit keeps one object per sync identifier. It ignores the `HKSyncIdentifier` key that the library declares. */
function createSyncMetadata(id: string): Record<string, string | number> {
  return { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: 1 };
}

async function writeWalk({ id, start, end, stepCount }: HealthWalk): Promise<void> {
  await saveQuantitySample(IDENTIFIERS.steps, 'count', stepCount, start, end, createSyncMetadata(`${id}-steps`));
  await saveWorkoutSample(WorkoutActivityType.walking, [], start, end, undefined, createSyncMetadata(`${id}-walk`));
}

export function createNativeHealthStore(): HealthStore {
  return {
    id: 'healthKit',
    getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unavailable'),
    async getReadPermission(type) {
      const status = await getRequestStatusForAuthorization({ toRead: [IDENTIFIERS[type]] });
      return status === AuthorizationRequestStatus.unnecessary ? 'undisclosed' : 'notRequested';
    },
    async requestReadPermission(types) {
      await requestAuthorization({ toRead: types.map((type) => IDENTIFIERS[type]) });
    },
    hasWritePermission: async () =>
      WRITE_IDENTIFIERS.every((type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized),
    async requestWritePermission() {
      await requestAuthorization({ toShare: WRITE_IDENTIFIERS });
    },
    async readSleepIntervals(range) {
      const options = { filter: createFilter(range), limit: NO_LIMIT };
      return (await queryCategorySamples(IDENTIFIERS.sleepMinutes, options)).map(mapSleepSample);
    },
    async readDailySteps(range) {
      const days = await queryStatisticsCollectionForQuantity(
        IDENTIFIERS.steps,
        ['cumulativeSum'],
        range.start,
        { day: 1 },
        { filter: createFilter(range), unit: 'count' },
      );
      return mapStepStatistics(days, currentAppSource().bundleIdentifier);
    },
    async readBodyTemperatures(range) {
      const options = { filter: createFilter(range), limit: NO_LIMIT, unit: 'degC' } as const;
      return (await queryQuantitySamples(IDENTIFIERS.bodyTempC, options)).map(mapQuantitySample);
    },
    async readVitaminDIntakes(range) {
      const options = { filter: createFilter(range), limit: NO_LIMIT, unit: 'mcg' } as const;
      return (await queryQuantitySamples(IDENTIFIERS.vitaminDIntakeMcg, options)).map(mapQuantitySample);
    },
    writeWalk,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
