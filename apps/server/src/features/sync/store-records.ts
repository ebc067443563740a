import type { UploadResult } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { createSurveyDefinitionFinder, type SurveyDefinitionCache } from '../content';
import { checkUpload, type CheckedUpload } from './check-upload';
import { parseUpload, type ParsedUpload, type Upload } from './parse-upload';
import { RECORD_STORES, type RecordStore } from './record-stores';
import { lockUploadStates, type LockMode } from './upload-state';

type StoreOptions = { lockMode: LockMode; definitionCache: SurveyDefinitionCache };

/** Inserts the records of one type with one statement, and adds to each upload's `conflictIds`. */
async function insertRecords(
  transaction: Queryable,
  store: RecordStore,
  uploads: Map<string, CheckedUpload>,
): Promise<void> {
  const inserts = [...uploads.values()].flatMap(({ context, inserts }) => {
    const insert = inserts.get(store);
    return insert ? [{ context, ...insert }] : [];
  });
  if (inserts.length === 0) return;
  const rows = inserts.flatMap((insert) => insert.rows);
  const conflicts = await store.insertRows(transaction, [
    inserts.map(({ context }) => context.participantId),
    inserts.map(({ context }) => context.receivedAt.toISOString()),
    JSON.stringify(inserts.flatMap((insert, uploadIndex) => insert.rows.map(() => uploadIndex))),
    ...store.columnNames.map((name) => JSON.stringify(rows.map((row) => row[name]))),
  ]);
  for (const { participantId, id } of conflicts) uploads.get(participantId)?.conflictIds.add(id);
  for (const { records, context } of inserts) await store.handler.afterInsert?.(records, context);
}

function getFinalResults({ results, conflictIds }: CheckedUpload): UploadResult[] {
  return results.map((result) => (conflictIds.has(result.id) ? { id: result.id, status: 'conflict' } : result));
}

/**
 * Stores `uploads`, each of a different participant, and returns the results of each. An upload has null, and is not
 * stored, if its participant has withdrawn or the lock was skipped.
 */
export async function storeUploads(
  transaction: Queryable,
  uploads: ParsedUpload[],
  { lockMode, definitionCache }: StoreOptions,
): Promise<(UploadResult[] | null)[]> {
  const states = await lockUploadStates(transaction, uploads, lockMode);
  const findSurveyDefinition = createSurveyDefinitionFinder(transaction, definitionCache);
  const checkedUploads = new Map<string, CheckedUpload>();
  for (const { participantId, receivedAt, records } of uploads) {
    const state = states.get(participantId);
    if (!state) continue;
    const { sharingPreferences } = state;
    const context = { transaction, participantId, receivedAt, sharingPreferences, findSurveyDefinition };
    checkedUploads.set(participantId, await checkUpload(records, state, context));
  }
  for (const store of RECORD_STORES.values()) await insertRecords(transaction, store, checkedUploads);
  for (const { duplicates, context } of checkedUploads.values()) {
    for (const { record, store } of duplicates) await store.handler.afterDuplicate?.(record, context);
  }
  return uploads.map(({ participantId }) => {
    const checkedUpload = checkedUploads.get(participantId);
    return checkedUpload ? getFinalResults(checkedUpload) : null;
  });
}

/**
 * Stores the valid records in the caller's `transaction`, and returns one result per record, in order. Waits for the
 * participant's lock, and throws `consentRequired` if the participant has withdrawn.
 */
export async function storeRecords(
  transaction: Queryable,
  upload: Upload,
  definitionCache: SurveyDefinitionCache = new Map(),
): Promise<UploadResult[]> {
  const [results] = await storeUploads(transaction, [parseUpload(upload)], { lockMode: 'wait', definitionCache });
  // Not participantWithdrawn, which clears the phone: this session may be a new one whose consent is still queued.
  if (!results) throw new ApiError('consentRequired');
  return results;
}

/** Removes everything that the participant typed, from the records of every type. */
export async function eraseFreeText(transaction: Queryable, participantId: string): Promise<void> {
  for (const { handler } of RECORD_STORES.values()) await handler.eraseFreeText?.(transaction, participantId);
}
