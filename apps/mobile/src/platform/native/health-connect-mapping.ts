import { type DailyValue, type SleepInterval, toLocalDate } from '@daymark/domain';
import {
  type AggregationGroupResult,
  type ExerciseSessionRecord,
  ExerciseType,
  RecordingMethod,
  type RecordResult,
  SleepStageType,
  type StepsRecord,
} from 'react-native-health-connect';
import type { HealthWalk } from '../ports/health-store';

// The library's SleepStageType omits Health Connect's STAGE_TYPE_AWAKE_IN_BED.
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

/** A session without stages is asleep throughout. */
export function mapSleepSession({ startTime, endTime, stages }: RecordResult<'SleepSession'>): SleepInterval[] {
  const intervals = stages?.length ? stages : [{ startTime, endTime, stage: SleepStageType.SLEEPING }];
  return intervals.map((interval) => ({
    start: new Date(interval.startTime),
    end: new Date(interval.endTime),
    stage: AWAKE_STAGES.includes(interval.stage) ? 'awake' : 'asleep',
  }));
}

/** The library reports a day without data as a total of 0 with no origins. `startTime` is a local date and time. */
export function mapStepGroups(groups: AggregationGroupResult<'Steps'>[], ownPackageName?: string): DailyValue[] {
  return groups
    .filter(({ result }) => result.dataOrigins.some((origin) => origin !== ownPackageName))
    .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), value: result.COUNT_TOTAL }));
}

export function mapBodyTemperature({ time, temperature }: RecordResult<'BodyTemperature'>): DailyValue {
  return { date: toLocalDate(new Date(time)), value: temperature.inCelsius };
}

/** The library reports a meal without a vitamin D value as 0 micrograms. */
export function mapNutrition({ startTime, vitaminD }: RecordResult<'Nutrition'>): DailyValue[] {
  return vitaminD?.inMicrograms ? [{ date: toLocalDate(new Date(startTime)), value: vitaminD.inMicrograms }] : [];
}

/** Health Connect keeps one record per type and `clientRecordId`. */
export function mapWalk({ id, start, end, stepCount }: HealthWalk): [StepsRecord, ExerciseSessionRecord] {
  const sharedFields = {
    startTime: start.toISOString(),
    endTime: end.toISOString(),
    metadata: { clientRecordId: id, recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
  };
  return [
    { ...sharedFields, recordType: 'Steps', count: stepCount },
    { ...sharedFields, recordType: 'ExerciseSession', exerciseType: ExerciseType.WALKING },
  ];
}
