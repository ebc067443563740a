import { chmod, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database, Queryable } from '../database/database';
import { readSnapshot } from '../database/snapshot';
import { buildCodebook, CODEBOOK_FILE_NAME, type Resource } from './codebook';
import { removeInternalFields, type ExportTable } from './export-table';
import { createRawEventsWriter, createTableWriter } from './file-writers';
import { createScope, listSubjects, type ExportFilter } from './subjects';
import { listExportTables } from './tables';

export type ExportOptions = {
  filter: ExportFilter;
  includesRaw: boolean;
  createdAt: Date;
  /** Called after the arguments are validated, and before any participant data is read. */
  onStart(): Promise<void>;
  onProgress(message: string): void;
};

async function assertValidFilter(database: Queryable, { studyId, from, to }: ExportFilter): Promise<void> {
  if (from !== null && to !== null && from > to) throw new Error(`--from ${from} must not be after --to ${to}`);
  const studies = await database.selectFrom('consentDocuments').select('studyId').distinct().execute();
  const studyIds = studies.map((study) => study.studyId).sort();
  if (studyId === null || studyIds.includes(studyId)) return;
  throw new Error(`--study must be a published study (${studyIds.join(', ')}); received "${studyId}"`);
}

async function loadTables(snapshot: Queryable, { studyId, isExternal }: ExportFilter): Promise<ExportTable[]> {
  const surveys = await snapshot.selectFrom('surveyDefinitions').select('definition').execute();
  const tables = listExportTables(
    surveys.map(({ definition }) => definition).filter((survey) => studyId === null || survey.studyId === studyId),
  );
  return isExternal ? tables.map(removeInternalFields) : tables;
}

/** Reads one participant at a time through the indexes, so memory holds one history and time grows linearly. */
async function writeFiles(snapshot: Queryable, directory: string, options: ExportOptions): Promise<Resource[]> {
  const { filter } = options;
  const tables = await loadTables(snapshot, filter);
  const writers = await Promise.all(tables.map((table) => createTableWriter(directory, table)));
  if (options.includesRaw) writers.push(createRawEventsWriter(directory));

  const subjects = await listSubjects(snapshot, filter);
  for (const [index, subject] of subjects.entries()) {
    options.onProgress(`Exporting participant ${index + 1} of ${subjects.length}`);
    const scope = createScope(snapshot, subject, filter);
    for (const writer of writers) await writer.writeSubject(subject, scope);
  }

  const resources = await Promise.all(writers.map((writer) => writer.finish()));
  const codebook = buildCodebook(resources, filter, options.createdAt);
  await writeFile(path.join(directory, CODEBOOK_FILE_NAME), `${JSON.stringify(codebook, null, 2)}\n`);
  return resources;
}

/** Writes one snapshot to `directory`, which only its owner can read. Files appear once all are complete. */
export async function exportData(database: Database, directory: string, options: ExportOptions): Promise<Resource[]> {
  await assertValidFilter(database, options.filter);
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) throw new Error(`${directory} must be empty or not exist`);
  await options.onStart();

  await chmod(directory, 0o700);
  // This is inside `directory`, which can be the mount point of an encrypted volume.
  const partialDirectory = path.join(directory, 'incomplete');
  await mkdir(partialDirectory);
  try {
    const resources = await readSnapshot(database, (snapshot) => writeFiles(snapshot, partialDirectory, options));
    for (const fileName of [...resources.map((resource) => resource.path), CODEBOOK_FILE_NAME]) {
      await rename(path.join(partialDirectory, fileName), path.join(directory, fileName));
    }
    return resources;
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
}
