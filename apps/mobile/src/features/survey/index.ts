export type { SurveyRoutes } from './routes';
export const surveyScreens = {};
