import type { DateRange, LocalDate } from '@daymark/domain';
import type { Queryable } from '../database/database';

/** The dot keeps each code apart from every option id. */
export const MISSING = {
  skipped: '.skipped',
  hidden: '.hidden',
  notInVersion: '.not_in_version',
  unable: '.unable',
} as const;

export const MISSING_VALUE_DESCRIPTIONS: Record<string, string> = {
  [MISSING.skipped]: 'Offered, but skipped or not reached; or a task declined for lack of time or space, or "other"',
  [MISSING.hidden]: 'Not shown: an MS question for a comparison participant, or a checklist of another kind of event',
  [MISSING.notInVersion]: 'The survey version that was answered does not have this question or option',
  [MISSING.unable]: 'A task or hand declined because of symptoms, tiredness or inability',
  '': 'There is no value, such as the score of an interrupted task',
};

export type Cell = string | number | boolean | null | undefined;

export type Field<Row> = {
  name: string;
  /** An external export shifts every `date`. It omits every `datetime`, because UTC offsets reveal place and season. */
  type: 'string' | 'integer' | 'number' | 'boolean' | 'date' | 'time' | 'datetime';
  description: string;
  values?: readonly string[];
  /** Omitted from an external export. */
  isIdentifying?: boolean;
  read(row: Row): Cell;
};

export type Subject = { participantId: string; subjectId: string; dateShiftDays: number };

/** Selects one participant's rows. `range` is in real dates, and a null `studyId` stands for every study. */
export type Scope = { snapshot: Queryable; participantId: string; studyId: string | null; range: DateRange };

/** One CSV file. Its rows, its part of the codebook and its part of the data dictionary all follow from this. */
export type ExportTable<Row = unknown> = {
  name: string;
  description: string;
  /** The fields that identify a row, after `subject_id`. */
  key: string[];
  /** The fields after `subject_id`. */
  fields: Field<Row>[];
  readRows(scope: Scope): Promise<Row[]>;
};

export const SUBJECT_ID_FIELD = {
  name: 'subject_id',
  type: 'string',
  description: 'Random id of the participant, the same in every file and export',
} as const;

export const DATE_FIELD: Field<{ date: LocalDate }> = {
  name: 'date',
  type: 'date',
  description: "The participant's local date",
  read: (row) => row.date,
};

/** The condition on a record table that `listScopeParameters` fills. */
export const SCOPE_CONDITION = `
  participant_id = $1 and ($2::text is null or study_id = $2) and date between $3 and $4 and not is_conflict`;

export function listScopeParameters({ participantId, studyId, range }: Scope): unknown[] {
  return [participantId, studyId, range.from, range.to];
}

export function isInternalField({ isIdentifying = false, type }: Field<unknown>): boolean {
  return isIdentifying || type === 'datetime';
}

export function removeInternalFields(table: ExportTable): ExportTable {
  return { ...table, fields: table.fields.filter((field) => !isInternalField(field)) };
}

export function toSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
