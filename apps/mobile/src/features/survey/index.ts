import { SurveyScreen } from './survey-screen';

export { CrisisLineCard } from './crisis-line-card';
export { DiscardedDraftNotice } from './discarded-draft-notice';
export type { SurveyRoutes } from './routes';
export { getSurveyStatus, useSurveyStatus, type SurveyStatus } from './survey-status';
export { useDraftAnswerCount } from './use-draft-answer-count';

export const surveyScreens = { Survey: { component: SurveyScreen } };
