import type { RecordHandler } from '../../records/record-handler';

export const eventRecordHandlers: RecordHandler[] = [];
