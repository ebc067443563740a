import { createHealthSample, type TaskResult } from '@daymark/contracts';
import type { HealthSampleType } from '@daymark/domain';
import type { NewRecord } from '../data/records/save-record';

export function buildHealthRecord(type: HealthSampleType, date: string, value: number): NewRecord<'healthSample'> {
  const source = type === 'vitaminDngml' ? 'labResult' : 'healthKit';
  return { type: 'healthSample', payload: createHealthSample({ type, date, value, source }) };
}

/** Returns a valid walking test of 40 steps in 25 seconds, unless `overrides` says otherwise. */
export function buildTaskRecord(overrides: Partial<TaskResult> = {}): NewRecord<'taskResult'> {
  const payload: TaskResult = {
    taskType: 'walk',
    date: '2027-01-11',
    startedAt: '2027-01-11T15:00:00.000Z',
    durationSec: 30,
    scores: { stepCount: 40, cadenceStepsPerMin: 96, walkDurationSec: 25 },
    hand: null,
    valid: true,
    invalidReason: null,
    declines: [],
    walkingAid: null,
    dominantHand: 'right',
    attemptNumber: 1,
    practiceCount: 0,
    protocolVersion: 1,
    scoringVersion: 1,
    randomSeed: 1,
    deviceModel: 'Test phone',
    operatingSystem: 'ios',
    targetSizes: {},
    ...overrides,
  };
  return { type: 'taskResult', payload };
}
