import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RecordEnvelope } from '@daymark/contracts';
import { parse } from 'csv-parse/sync';
import type { Services } from '../services';
import { enrollParticipant, type TestParticipant } from './enroll-participant';
import { runAdminJson } from './test-admin';
import { uploadTestRecords } from './test-records';
import type { TestServer } from './test-server';

type CsvRow = Record<string, string>;

export type TestExport = {
  /** The text of each file, by name. */
  files: Record<string, string>;
  /** Parses `<tableName>.csv`, and keeps the rows of `subject` if it is given. */
  getRows(tableName: string, subject?: { subjectId: string }): CsvRow[];
};

/** Runs `data export` with `options`, and returns what it wrote. */
export async function runTestExport(services: Services, ...options: string[]): Promise<TestExport> {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-export-'));
  const files: Record<string, string> = {};
  try {
    await runAdminJson(services, ['data', 'export', directory, ...options]);
    for (const name of await readdir(directory)) files[name] = await readFile(path.join(directory, name), 'utf8');
  } finally {
    await rm(directory, { recursive: true });
  }
  return {
    files,
    getRows: (tableName, subject) =>
      parse<CsvRow>(files[`${tableName}.csv`]!, { columns: true }).filter(
        (row) => !subject || row.subject_id === subject.subjectId,
      ),
  };
}

/** Enrolls a participant with a known date shift, and uploads `records`. Throws if one is rejected. */
export async function enrollSubject(
  server: TestServer,
  records: RecordEnvelope[],
  { dateShiftDays = -100, ...options }: Parameters<typeof enrollParticipant>[1] & { dateShiftDays?: number } = {},
): Promise<TestParticipant & { subjectId: string }> {
  const participant = await enrollParticipant(server, options);
  const { subjectId } = await server.database
    .updateTable('participants')
    .set({ dateShiftDays })
    .where('id', '=', participant.participantId)
    .returning('subjectId')
    .executeTakeFirstOrThrow();
  const results = records.length > 0 ? await uploadTestRecords(server, participant, records) : [];
  const rejection = results.find(({ error }) => error)?.error;
  if (rejection) throw new Error(`A record was rejected: ${rejection.message}`);
  return { ...participant, subjectId };
}
