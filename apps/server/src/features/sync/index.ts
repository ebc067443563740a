import type { Feature } from '../feature';
import { downloadRoute, uploadRoute } from './routes';

export { downloadRecords } from './download-records';
export { eraseFreeText, storeRecords } from './store-records';
export { uploadRecords } from './upload-records';

export const syncFeature: Feature = { routes: [uploadRoute, downloadRoute], jobs: [] };
