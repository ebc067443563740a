import { MISSING_VALUE_DESCRIPTIONS, SUBJECT_ID_FIELD, type ExportTable, type Field } from './export-table';
import type { FileSummary } from './output-file';
import type { ExportFilter } from './subjects';
import { PARTICIPANTS_TABLE } from './tables/participants';

export const CODEBOOK_FILE_NAME = 'datapackage.json';
export const RAW_EVENTS_FILE_NAME = 'task_raw_events.jsonl';

export const RAW_EVENTS_DESCRIPTION =
  'One JSON object per line and attempt, with subject_id, attempt_id, task and runs. A run has hand, stimuli and ' +
  'events. Each timeMs counts from the start of its run, positions are in points, and acceleration is in g.';

/** A Frictionless Data Resource. `rowCount` is an extension. */
export type Resource = { path: string; rowCount: number; bytes: number; hash: string; [property: string]: unknown };

const SUBJECT_FOREIGN_KEY = {
  fields: [SUBJECT_ID_FIELD.name],
  reference: { resource: PARTICIPANTS_TABLE.name, fields: [SUBJECT_ID_FIELD.name] },
};

function describeFile({ path, rowCount, byteCount, sha256 }: FileSummary): Resource {
  return { path, rowCount, bytes: byteCount, hash: `sha256:${sha256}`, encoding: 'utf-8' };
}

function describeField({ name, type, description, values }: Omit<Field<unknown>, 'read'>): object {
  return { name, type, description, ...(values && { constraints: { enum: values } }) };
}

export function describeTable(table: ExportTable, file: FileSummary): Resource {
  return {
    name: table.name,
    description: table.description,
    ...describeFile(file),
    profile: 'tabular-data-resource',
    format: 'csv',
    mediatype: 'text/csv',
    dialect: { delimiter: ',', doubleQuote: true, lineTerminator: '\n' },
    schema: {
      fields: [SUBJECT_ID_FIELD, ...table.fields].map(describeField),
      missingValues: Object.keys(MISSING_VALUE_DESCRIPTIONS),
      primaryKey: [SUBJECT_ID_FIELD.name, ...table.key],
      ...(table.name !== PARTICIPANTS_TABLE.name && { foreignKeys: [SUBJECT_FOREIGN_KEY] }),
    },
  };
}

export function describeRawEvents(file: FileSummary): Resource {
  return { name: 'task_raw_events', description: RAW_EVENTS_DESCRIPTION, ...describeFile(file), format: 'jsonl' };
}

/** Returns a Frictionless Data Package. An external one has no `created`, which would date the newest rows. */
export function buildCodebook(resources: Resource[], filter: ExportFilter, createdAt: Date): object {
  return {
    name: 'daymark-export',
    title: 'Daymark study data',
    profile: 'data-package',
    ...(filter.isExternal
      ? { description: "For outside researchers. Each participant's dates are shifted by an undisclosed offset." }
      : { description: 'For the study team only. Dates are real.', created: createdAt.toISOString() }),
    filter,
    missingValueDescriptions: MISSING_VALUE_DESCRIPTIONS,
    resources,
  };
}
