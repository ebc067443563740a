import { UploadsScreen } from './uploads-screen';

export { RECORD_TYPE_LABELS } from './record-labels';
export type { UploadRoutes } from './routes';
export { formatEntryCount, getUploadStatus } from './upload-status';
export { PendingUploadsBanner, RejectedUploadsBanner } from './upload-status-banner';

export const uploadScreens = { Uploads: { component: UploadsScreen } };
