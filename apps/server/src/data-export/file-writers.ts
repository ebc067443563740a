import { addDays } from '@daymark/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { describeRawEvents, describeTable, RAW_EVENTS_FILE_NAME, type Resource } from './codebook';
import { SUBJECT_ID_FIELD, type Cell, type ExportTable, type Field, type Scope, type Subject } from './export-table';
import { createOutputFile } from './output-file';
import { readAttempts } from './tables/task-attempts';

// A walk's raw events take up to 200 kB.
const RAW_CHUNK_SIZE = 20;

/** R and pandas both read TRUE and FALSE as booleans. */
const CSV_OPTIONS: Options = { escape_formulas: true, cast: { boolean: (value) => (value ? 'TRUE' : 'FALSE') } };

export type FileWriter = {
  writeSubject(subject: Subject, scope: Scope): Promise<void>;
  finish(): Promise<Resource>;
};

function readCell(field: Field<unknown>, row: unknown, dateShiftDays: number): Cell {
  const cell = field.read(row);
  return dateShiftDays !== 0 && field.type === 'date' && typeof cell === 'string' ? addDays(cell, dateShiftDays) : cell;
}

export async function createTableWriter(directory: string, table: ExportTable): Promise<FileWriter> {
  const file = createOutputFile(directory, `${table.name}.csv`);
  await file.append(stringify([[SUBJECT_ID_FIELD, ...table.fields].map(({ name }) => name)], CSV_OPTIONS), 0);
  return {
    async writeSubject({ subjectId, dateShiftDays }, scope) {
      const rows = await table.readRows(scope);
      const records = rows.map((row) => [
        subjectId,
        ...table.fields.map((field) => readCell(field, row, dateShiftDays)),
      ]);
      await file.append(stringify(records, CSV_OPTIONS), rows.length);
    },
    finish: async () => describeTable(table, await file.finish()),
  };
}

/** Raw events hold no date: the upload keeps only known fields, whose times count from the start of the run. */
export function createRawEventsWriter(directory: string): FileWriter {
  const file = createOutputFile(directory, RAW_EVENTS_FILE_NAME);
  return {
    async writeSubject({ subjectId }, scope) {
      const attemptsById = new Map((await readAttempts(scope)).map((attempt) => [attempt.id, attempt]));
      const recordIds = [...attemptsById.keys()];
      const rows = scope.snapshot
        .selectFrom('taskRawEvents')
        .select(['taskResultId', 'raw'])
        .where('participantId', '=', scope.participantId)
        .where('taskResultId', '=', sql<string>`any(${recordIds})`)
        .orderBy(sql`array_position(${recordIds}::text[], task_result_id)`)
        .stream(RAW_CHUNK_SIZE);
      for await (const { taskResultId, raw } of rows) {
        const { attemptId, taskType } = attemptsById.get(taskResultId)!;
        const line = { subject_id: subjectId, attempt_id: attemptId, task: taskType, runs: raw.runs };
        await file.append(`${JSON.stringify(line)}\n`, 1);
      }
    },
    finish: async () => describeRawEvents(await file.finish()),
  };
}
