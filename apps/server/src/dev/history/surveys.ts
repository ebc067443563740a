import type { SurveyResponse } from '@daymark/contracts';
import { DAILY_SURVEY_ID, drawNormal, type SurveyAnswers } from '@daymark/domain';
import { clampScore, type DemoDay, type DemoRecord } from './demo-days';

const MISSED_SURVEY_PROBABILITY = 0.1;
const SKIPPED_ITEM_PROBABILITY = 0.02;
const SHORT_SLEEP_HOURS = 5.8;

function listFactorIds(day: DemoDay): string[] {
  const factors = {
    heat: day.isHot,
    stress: day.isStressed,
    poorSleep: day.sleepHours < SHORT_SLEEP_HOURS,
    illness: day.isIll,
    overexertion: day.random() < 0.07,
    exercise: !day.isRelapse && day.random() < 0.3,
  };
  const factorIds = Object.entries(factors).flatMap(([id, isPresent]) => (isPresent ? [id] : []));
  return factorIds.length > 0 ? factorIds : ['none'];
}

function buildAnswers(day: DemoDay): SurveyAnswers {
  const { random, relapseIntensity } = day;
  const drawScore = (mean: number, deviation: number): number | null =>
    random() < SKIPPED_ITEM_PROBABILITY ? null : Math.round(clampScore(mean + deviation * drawNormal(random)));
  return {
    fatigue: drawScore(day.fatigue, 0.5),
    brainFog: drawScore(day.brainFog, 0.4),
    pain: drawScore(2.6 + 1.5 * Number(day.isIll), 1.1),
    numbness: drawScore(2.4 + 4.5 * relapseIntensity + 1.3 * Number(day.isHot), 0.8),
    stiffness: drawScore(3.2 + 1.5 * relapseIntensity, 1.1),
    walking: drawScore(2 + 4 * relapseIntensity, 0.8),
    handControl: drawScore(1.4 + 2 * relapseIntensity, 0.8),
    vision: drawScore(0.6, 0.7),
    bladder: drawScore(1.5, 0.9),
    mood: drawScore(2.1 + 1.8 * Number(day.isStressed) + 1.5 * relapseIntensity, 1),
    factors: listFactorIds(day),
    medicine: random() < 0.05 ? 'missed' : 'taken',
    possibleRelapse: day.relapseDayIndex >= 1 && day.relapseDayIndex < 8,
  };
}

export function getEveningTimestamp(day: DemoDay): string {
  return new Date(`${day.date}T19:12:00`).toISOString();
}

export function buildSurveyHistory(day: DemoDay): DemoRecord[] {
  if (day.random() < MISSED_SURVEY_PROBABILITY) return [];
  const payload: SurveyResponse = {
    surveyId: DAILY_SURVEY_ID,
    date: day.date,
    definitionVersion: 1,
    answers: buildAnswers(day),
    state: 'submitted',
    submittedAt: getEveningTimestamp(day),
  };
  return [{ type: 'surveyResponse', payload }];
}
