import type { HealthSample } from '@daymark/contracts';
import type { RecordColumns } from '../../records/record-table';

export type HealthTables = {
  /** One row per edit. Of a participant's rows with one `type` and `date`, the highest `sequence` counts. */
  healthSamples: RecordColumns & Omit<HealthSample, 'start' | 'end'> & { startAt: Date; endAt: Date };
};
