import { createHealthSample, type Profile } from '@daymark/contracts';
import { buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import {
  addDays,
  DAILY_SURVEY_ID,
  drawInteger,
  drawNormal,
  type HasMs,
  type InvalidReason,
  type LocalDate,
  type RandomGenerator,
  type SurveyAnswers,
} from '@daymark/domain';
import { clampScore, simulateDays, type DemoDay, type DemoRecord } from '../history/demo-days';
import { buildEventHistory } from '../history/events';
import { buildTaskHistory } from '../history/tasks';

/** In points of fatigue. Heat affects only participants with MS. */
export const PLANTED_EFFECTS = { perHourOfSleep: -0.5, heatWithMs: 1.2 };

const MEAN_FOLLOW_UP_DAY_COUNT = 200;
const SKIPPED_ITEM_PROBABILITY = 0.03;
const INVALID_TASK_PROBABILITY = 0.06;
const SIMULATED_INVALID_REASONS: InvalidReason[] = [
  'aborted',
  'aborted',
  'backgrounded',
  'backgrounded',
  'interrupted',
];

export type SimulatedParticipant = {
  hasMs: HasMs;
  birthDate: LocalDate;
  joinedDate: LocalDate;
  lastActiveDate: LocalDate;
  isWithdrawn: boolean;
  allowsExternalSharing: boolean;
  /** The probability of a survey or task on a day that has one. */
  adherence: number;
  usualSleepHours: number;
  usualFatigue: number;
};

export function drawParticipant(random: RandomGenerator, lastDate: LocalDate, dayCount: number): SimulatedParticipant {
  const cohortDraw = random();
  const hasMs = cohortDraw < 0.65 ? 'yes' : cohortDraw < 0.93 ? 'no' : 'unsure';
  const joinedDate = addDays(lastDate, -Math.floor(dayCount * Math.sqrt(random())));
  const stopDate = addDays(joinedDate, Math.floor(-MEAN_FOLLOW_UP_DAY_COUNT * Math.log(1 - random())));
  const sleepOffsetHours = 0.6 * drawNormal(random);
  return {
    hasMs,
    birthDate: addDays('1955-01-01', drawInteger(random, 16_000)),
    joinedDate,
    lastActiveDate: stopDate < lastDate ? stopDate : lastDate,
    isWithdrawn: stopDate < lastDate && random() < 0.3,
    allowsExternalSharing: random() < 0.6,
    adherence: 0.6 + 0.4 * random(),
    usualSleepHours: 7 + sleepOffsetHours,
    // Habitually long sleepers are more fatigued, so an analysis that pools participants gets the wrong slope.
    usualFatigue: 4.5 + sleepOffsetHours + 0.5 * drawNormal(random),
  };
}

function buildEnrollmentRecords({ hasMs, allowsExternalSharing }: SimulatedParticipant, day: DemoDay): DemoRecord[] {
  const profile: Partial<Profile> = {
    hasMs,
    sex: day.random() < 0.72 ? 'female' : 'male',
    dominantHand: 'right',
    ...(hasMs === 'yes' && { msType: 'RR', diagnosisYear: 2005 + drawInteger(day.random, 20) }),
  };
  const sharing = { key: 'externalResearchers', isEnabled: allowsExternalSharing, date: day.date };
  return [
    ...Object.entries(profile).map(([field, value]) => ({ type: 'profileField', payload: { field, value } })),
    { type: 'sharingPreference', payload: sharing },
  ];
}

function buildSurveyRecord({ hasMs }: SimulatedParticipant, day: DemoDay): DemoRecord {
  const drawScore = (score: number): number | null =>
    day.random() < SKIPPED_ITEM_PROBABILITY ? null : Math.round(clampScore(score));
  const answers: SurveyAnswers = {
    fatigue: drawScore(day.fatigue),
    brainFog: drawScore(day.brainFog),
    factors: [day.isHot ? 'heat' : 'none'],
    ...(hasMs !== 'no' && { medicine: 'taken', possibleRelapse: false }),
  };
  const response = { surveyId: DAILY_SURVEY_ID, date: day.date, definitionVersion: 1, answers, state: 'submitted' };
  return { type: 'surveyResponse', payload: { ...response, submittedAt: `${day.date}T23:00:00.000Z` } };
}

function buildTaskRecords(day: DemoDay): DemoRecord[] {
  if (day.random() >= INVALID_TASK_PROBABILITY) return buildTaskHistory(day);
  return buildTaskHistory(day).map(({ type, payload }) => {
    const { taskType, date } = payload as ReturnType<typeof buildTaskResult>;
    const invalidReason = SIMULATED_INVALID_REASONS[drawInteger(day.random, SIMULATED_INVALID_REASONS.length)];
    return { type, payload: buildTaskResult({ taskType, date, valid: false, invalidReason }) };
  });
}

/** Returns the records of each day on which `participant` was active. */
export function simulateRecords(
  participant: SimulatedParticipant,
  random: RandomGenerator,
): (DemoRecord & { recordedAt: string })[] {
  const { hasMs, joinedDate, lastActiveDate, adherence, usualSleepHours, usualFatigue } = participant;
  return simulateDays({ from: joinedDate, to: lastActiveDate }).flatMap((state) => {
    const { date, dayIndex } = state;
    const sleepHours = usualSleepHours + 0.9 * drawNormal(random);
    const isHot = random() < 0.25;
    const fatigue =
      usualFatigue +
      PLANTED_EFFECTS.perHourOfSleep * (sleepHours - usualSleepHours) +
      PLANTED_EFFECTS.heatWithMs * Number(isHot && hasMs === 'yes') +
      0.8 * drawNormal(random);
    const day = { ...state, random, isHot, fatigue };
    const sleep = createHealthSample({
      type: 'sleepMinutes',
      date,
      value: Math.round(sleepHours * 60),
      source: 'healthKit',
    });
    return [
      ...(dayIndex === 0 ? buildEnrollmentRecords(participant, day) : []),
      { type: 'healthSample', payload: sleep },
      ...(random() < adherence ? [buildSurveyRecord(participant, day)] : []),
      ...(random() < adherence ? buildTaskRecords(day) : []),
      ...(hasMs === 'yes' ? buildEventHistory(day) : []),
    ].map((record) => ({ ...record, recordedAt: `${date}T23:00:00.000Z` }));
  });
}
