import { MAIN_STUDY_ID, type SyncRecord, type UploadResult } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { RecordRejection, type UploadContext } from '../../records/record-handler';
import { createSurveyDefinitionFinder, type SurveyDefinitionCache } from '../content';
import { isCoveredByConsent, type ConsentPeriod } from './consent-coverage';
import { parseRecord, type ParsedRecord, type ValidRecord } from './parse-record';
import { RECORD_STORES, type RecordStore } from './record-stores';
import { lockUploadState } from './upload-state';

export type Upload = { participantId: string; records: unknown[]; receivedAt: Date };

/** The accepted records of one type, with their rows. */
type InsertBatch = { records: SyncRecord[]; rows: object[] };

async function buildRow(
  { record, store: { handler } }: ValidRecord,
  consents: ConsentPeriod[],
  context: UploadContext,
): Promise<object> {
  const { id, consentVersion, recordedAt, timeZone } = record;
  const studyId = handler.getStudyId ? await handler.getStudyId(record, context) : MAIN_STUDY_ID;
  const envelope = { id, studyId, consentVersion, recordedAt, timeZone };
  if (!isCoveredByConsent(consents, envelope)) throw new RecordRejection('outsideConsent');
  return Object.assign(envelope, await handler.toRow(record, context));
}

/** Returns the ids of the records that became conflicts. */
async function insertBatches(batches: Map<RecordStore, InsertBatch>, context: UploadContext): Promise<string[]> {
  const { transaction, participantId, receivedAt } = context;
  const conflictIds: string[] = [];
  for (const [{ handler, insertRows }, { records, rows }] of batches) {
    const conflicts = await insertRows(transaction, [participantId, receivedAt, JSON.stringify(rows)]);
    conflictIds.push(...conflicts.map(({ id }) => id));
    await handler.afterInsert?.(records, context);
  }
  return conflictIds;
}

/**
 * Stores the valid records in `transaction`, and returns one result per record, in order. Throws `consentRequired` if
 * the participant has withdrawn.
 */
export async function storeRecords(
  transaction: Queryable,
  { participantId, records, receivedAt }: Upload,
  definitionCache: SurveyDefinitionCache = new Map(),
): Promise<UploadResult[]> {
  const parsedRecords = records.map(parseRecord);
  const recordIds = parsedRecords.map(({ id }) => id);
  const state = await lockUploadState(transaction, participantId, recordIds);
  const context: UploadContext = {
    transaction,
    participantId,
    receivedAt,
    sharingPreferences: state.sharingPreferences,
    findSurveyDefinition: createSurveyDefinitionFinder(transaction, definitionCache),
  };
  const knownIds = new Set<string | null>(state.storedRecords.map(({ id }) => id));
  const batches = new Map<RecordStore, InsertBatch>();

  async function addRecord(parsed: ParsedRecord, sequence: number): Promise<UploadResult> {
    const { id } = parsed;
    // Checked first, so that a stored record stays a duplicate even if today's rules would reject it.
    if (knownIds.has(id)) return { id, status: 'duplicate' };
    try {
      if ('rejection' in parsed) throw parsed.rejection;
      const row = await buildRow(parsed, state.consents, context);
      const batch = batches.get(parsed.store) ?? { records: [], rows: [] };
      batch.records.push(parsed.record);
      batch.rows.push(Object.assign(row, { sequence }));
      batches.set(parsed.store, batch);
      knownIds.add(id);
      return { id, status: 'accepted' };
    } catch (error) {
      if (!(error instanceof RecordRejection)) throw error;
      return { id, status: 'rejected', error: error.toDetail() };
    }
  }

  const results: UploadResult[] = [];
  for (const [index, parsed] of parsedRecords.entries()) {
    results.push(await addRecord(parsed, state.firstSequence + index));
  }

  // A retried conflict is a conflict again, since the phone may not have received the first response.
  const storedConflictIds = state.storedRecords.filter(({ isConflict }) => isConflict).map(({ id }) => id);
  const conflictIds = new Set<string | null>([...storedConflictIds, ...(await insertBatches(batches, context))]);
  return results.map((result) => (conflictIds.has(result.id) ? { id: result.id, status: 'conflict' } : result));
}

/** Removes everything that the participant typed, from the records of every type. */
export async function eraseFreeText(transaction: Queryable, participantId: string): Promise<void> {
  for (const { handler } of RECORD_STORES.values()) await handler.eraseFreeText?.(transaction, participantId);
}
