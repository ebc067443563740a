import type { SurveyAnswers, SurveyDefinition } from './survey-definition';
import { getSymptomScores } from './survey-scores';

const MINIMUM_CRISIS_MOOD_SCORE = 8;

export type SurveyFollowUps = { shouldOfferCrisisLine: boolean; shouldOfferRelapseChecklist: boolean };

export function getSurveyFollowUps(definition: SurveyDefinition, answers: SurveyAnswers): SurveyFollowUps {
  const { mood = 0 } = getSymptomScores(definition, answers);
  return {
    shouldOfferCrisisLine: mood >= MINIMUM_CRISIS_MOOD_SCORE,
    shouldOfferRelapseChecklist: answers.possibleRelapse === true,
  };
}
