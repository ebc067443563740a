import {
  type AggregationGroupResult,
  ExerciseType,
  MealType,
  type RecordResult,
  SleepStageType,
} from 'react-native-health-connect';
import { mapBodyTemperature, mapNutrition, mapSleepSession, mapStepGroups, mapWalk } from './health-connect-mapping';

const OWN_PACKAGE_NAME = 'org.example.daymark';
const NIGHT = { startTime: '2027-01-11T04:00:00Z', endTime: '2027-01-11T12:00:00Z' };

function buildStepGroup(stepCount: number, dataOrigins: string[]): AggregationGroupResult<'Steps'> {
  return {
    startTime: '2027-01-10T00:00',
    endTime: '2027-01-11T00:00',
    result: { COUNT_TOTAL: stepCount, dataOrigins },
  };
}

function buildMeal(micrograms: number): RecordResult<'Nutrition'> {
  const grams = micrograms / 1e6;
  const vitaminD = {
    inMicrograms: micrograms,
    inMilligrams: grams * 1000,
    inGrams: grams,
    inKilograms: grams / 1000,
    inOunces: grams / 28.35,
    inPounds: grams / 453.6,
  };
  return { startTime: '2027-01-11T13:00:00Z', endTime: '2027-01-11T13:10:00Z', mealType: MealType.BREAKFAST, vitaminD };
}

describe('Health Connect mapping', () => {
  it.each([
    [SleepStageType.UNKNOWN, 'asleep'],
    [SleepStageType.SLEEPING, 'asleep'],
    [SleepStageType.LIGHT, 'asleep'],
    [SleepStageType.DEEP, 'asleep'],
    [SleepStageType.REM, 'asleep'],
    [SleepStageType.AWAKE, 'awake'],
    [SleepStageType.OUT_OF_BED, 'awake'],
    [7, 'awake'],
  ])('maps sleep stage %d to %s', (stage, expectedStage) => {
    expect(mapSleepSession({ ...NIGHT, stages: [{ ...NIGHT, stage }] })).toMatchObject([{ stage: expectedStage }]);
  });

  it('maps a session without stages to one asleep interval', () => {
    expect(mapSleepSession({ ...NIGHT, stages: [] })).toEqual([
      { start: new Date(NIGHT.startTime), end: new Date(NIGHT.endTime), stage: 'asleep' },
    ]);
  });

  it("takes the store's merged total of a day with two devices", () => {
    expect(mapStepGroups([buildStepGroup(6000, ['com.phone', 'com.watch'])], OWN_PACKAGE_NAME)).toEqual([
      { date: '2027-01-10', value: 6000 },
    ]);
  });

  it('has no value for the total of 0 that stands for no data', () => {
    expect(mapStepGroups([buildStepGroup(0, [])], OWN_PACKAGE_NAME)).toEqual([]);
  });

  it("has no value for a day with only this app's walking test", () => {
    expect(mapStepGroups([buildStepGroup(40, [OWN_PACKAGE_NAME])], OWN_PACKAGE_NAME)).toEqual([]);
  });

  it('maps a temperature to °C on its local date', () => {
    const record = { time: '2027-01-11T03:30:00Z', temperature: { inCelsius: 37, inFahrenheit: 98.6 } };

    expect(mapBodyTemperature(record)).toEqual({ date: '2027-01-10', value: 37 });
  });

  it('maps vitamin D to micrograms', () => {
    expect(mapNutrition(buildMeal(25))).toEqual([{ date: '2027-01-11', value: 25 }]);
  });

  it('has no value for a meal without vitamin D', () => {
    expect(mapNutrition(buildMeal(0))).toEqual([]);
  });

  it("maps a walk to steps and a session under the walk's id", () => {
    const walk = { id: 'walk-1', start: new Date(NIGHT.startTime), end: new Date(NIGHT.endTime), stepCount: 40 };

    expect(mapWalk(walk)).toMatchObject([
      { recordType: 'Steps', count: 40, metadata: { clientRecordId: 'walk-1' } },
      { recordType: 'ExerciseSession', exerciseType: ExerciseType.WALKING, metadata: { clientRecordId: 'walk-1' } },
    ]);
  });
});
