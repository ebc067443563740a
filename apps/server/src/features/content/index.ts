import type { Feature } from '../feature';
import { contentRoutes } from './routes';

export { findNewestConsentDocument, getContentRevision } from './content-queries';
export { publishContent } from './publish-content';
export {
  createSurveyDefinitionFinder,
  getSurveyDefinitionCache,
  type SurveyDefinitionCache,
} from './survey-definition-cache';

export const contentFeature: Feature = { routes: contentRoutes, jobs: [] };
