import type { TimeRange } from '@daymark/domain';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore, HealthStoreAvailability } from '../ports/health-store';
import { mapBodyTemperature, mapNutrition, mapSleepSession, mapStepGroups, mapWalk } from './health-connect-mapping';

const READ_PERMISSIONS = {
  sleepMinutes: { accessType: 'read', recordType: 'SleepSession' },
  steps: { accessType: 'read', recordType: 'Steps' },
  bodyTempC: { accessType: 'read', recordType: 'BodyTemperature' },
  vitaminDIntakeMcg: { accessType: 'read', recordType: 'Nutrition' },
} as const;
const WRITE_PERMISSIONS: Permission[] = [
  { accessType: 'write', recordType: 'Steps' },
  { accessType: 'write', recordType: 'ExerciseSession' },
];
const STORE_LISTING_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Also initializes the client, which every other call of the library requires. */
async function getAvailability(): Promise<HealthStoreAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'installRequired';
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize()) ? 'available' : 'unavailable';
}

async function hasPermissions(permissions: Permission[]): Promise<boolean> {
  const grants = await getGrantedPermissions();
  return permissions.every(({ accessType, recordType }) =>
    grants.some((grant) => grant.accessType === accessType && grant.recordType === recordType),
  );
}

function createFilter({ start, end }: TimeRange): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

async function readAllRecords<Type extends RecordType>(type: Type, range: TimeRange): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter: createFilter(range), ...(pageToken && { pageToken }) });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export function createNativeHealthStore(): HealthStore {
  return {
    id: 'healthConnect',
    getAvailability,
    getReadPermission: async (type) => ((await hasPermissions([READ_PERMISSIONS[type]])) ? 'granted' : 'denied'),
    async requestReadPermission(types) {
      await requestPermission(types.map((type) => READ_PERMISSIONS[type]));
    },
    hasWritePermission: () => hasPermissions(WRITE_PERMISSIONS),
    async requestWritePermission() {
      await requestPermission(WRITE_PERMISSIONS);
    },
    readSleepIntervals: async (range) => (await readAllRecords('SleepSession', range)).flatMap(mapSleepSession),
    async readDailySteps(range) {
      const groups = await aggregateGroupByPeriod({
        recordType: 'Steps',
        timeRangeFilter: createFilter(range),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      return mapStepGroups(groups, Constants.expoConfig?.android?.package);
    },
    readBodyTemperatures: async (range) => (await readAllRecords('BodyTemperature', range)).map(mapBodyTemperature),
    readVitaminDIntakes: async (range) => (await readAllRecords('Nutrition', range)).flatMap(mapNutrition),
    async writeWalk(walk) {
      // insertRecords accepts one record type per call.
      for (const record of mapWalk(walk)) await insertRecords([record]);
    },
    async openSettings() {
      if ((await getAvailability()) === 'available') openHealthConnectSettings();
      else await Linking.openURL(STORE_LISTING_URL);
    },
  };
}
