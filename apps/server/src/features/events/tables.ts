import type { LoggedEvent } from '@daymark/domain';
import type { RecordColumns } from '../../records/record-table';

export type EventsTables = {
  /** One row per edit. Of the rows with one `participantId` and `eventId`, the highest `sequence` counts. */
  events: RecordColumns & LoggedEvent;
};
