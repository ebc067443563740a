import type { RecordHandler } from '../../records/record-handler';

export const reportRecordHandlers: RecordHandler[] = [];
