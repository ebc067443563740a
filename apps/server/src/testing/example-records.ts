import { createHealthSample, type RecordEnvelope, type RecordPayload, type RecordType } from '@daymark/contracts';
import type { TaskRaw } from '@daymark/domain';
import { buildRecord, buildSurveyRecord } from './test-records';

const DATE = '2027-03-10';

/** The type makes a new record type fail to compile until it has an example. */
const EXAMPLE_PAYLOADS: { [Type in RecordType]: RecordPayload<Type> } = {
  surveyResponse: buildSurveyRecord().payload as RecordPayload<'surveyResponse'>,
  feedback: {
    date: DATE,
    definitionVersion: 1,
    answers: { easeOfUse: 7, comment: 'Clear' },
    volunteer: true,
    note: 'Hi',
  },
  profileField: { field: 'diagnosisYear', value: 2019 },
  sharingPreference: { key: 'externalResearchers', isEnabled: true, date: DATE },
  healthSample: createHealthSample({ type: 'steps', date: DATE, value: 5200, source: 'healthKit' }),
  providerReport: { from: '2027-02-01', to: DATE },
  weeklyReport: {
    weekStart: '2027-03-01',
    status: 'ready',
    surveyCount: 5,
    items: [{ symptomKey: 'fatigue', meanScore: 6.4, change: 2.2, reason: 'severe', libraryQuery: 'fatigue' }],
  },
  event: {
    eventId: 'event-1',
    kind: 'possibleRelapse',
    date: DATE,
    note: 'Numb left foot',
    checklist: { lastedOver24Hours: 'yes', hasFeverInfectionOrHeat: 'no', is30DaysSinceLast: null },
    isDeleted: false,
  },
  taskResult: {
    taskType: 'tapping',
    date: DATE,
    startedAt: '2027-03-10T15:59:00.000Z',
    durationSec: 10,
    scores: { rightTapCount: 1 },
    hand: 'right',
    valid: true,
    invalidReason: null,
    declines: [],
    walkingAid: null,
    dominantHand: 'right',
    attemptNumber: 1,
    practiceCount: 0,
    protocolVersion: 1,
    scoringVersion: 1,
    randomSeed: 4_000_000_000,
    deviceModel: 'Test phone',
    operatingSystem: 'ios',
    targetSizes: { tappingTarget: 128 },
  },
};

const EXAMPLE_TASK_RAW: TaskRaw = {
  runs: [
    {
      hand: 'right',
      stimuli: [[1]],
      events: [
        { type: 'tap', timeMs: 10, target: 0, x: 1, y: 2 },
        { type: 'drag', timeMs: 20, pegIndex: 0, path: [[20, 1, 2]] },
        { type: 'samples', timeMs: 30, samples: [[30, 0, 0, 1]] },
      ],
    },
  ],
};

export const RECORD_TYPE_NAMES = Object.keys(EXAMPLE_PAYLOADS) as RecordType[];

/** Returns a valid record of `type`, with a new id. */
export function buildExampleRecord(type: RecordType): RecordEnvelope {
  return buildRecord(type, EXAMPLE_PAYLOADS[type], type === 'taskResult' ? { raw: EXAMPLE_TASK_RAW } : {});
}
