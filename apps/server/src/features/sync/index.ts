import type { Feature } from '../feature';
import { downloadRoute, uploadRoute } from './routes';

export { isCoveredByConsent } from './consent-coverage';
export { downloadRecords } from './download-records';
export { uploadRecords } from './routes';
export { eraseFreeText, storeRecords } from './store-records';

export const syncFeature: Feature = { routes: [uploadRoute, downloadRoute], jobs: [] };
