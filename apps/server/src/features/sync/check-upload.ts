import { MAIN_STUDY_ID, type SyncRecord, type UploadResult } from '@daymark/contracts';
import { RecordRejection, type UploadContext } from '../../records/record-handler';
import { isCoveredByConsent, type ConsentPeriod } from './consent-coverage';
import type { ParsedRecord, ValidRecord } from './parse-upload';
import type { RecordStore } from './record-stores';
import type { UploadState } from './upload-state';

type Row = Record<string, unknown>;

export type CheckedUpload = {
  context: UploadContext;
  /** The accepted records of each type, with their rows. */
  inserts: Map<RecordStore, { records: SyncRecord[]; rows: Row[] }>;
  /** The valid records whose ids were already stored. */
  duplicates: ValidRecord[];
  /** One per record, before conflicts are known. */
  results: UploadResult[];
  conflictIds: Set<string | null>;
};

async function buildRow(
  { record, store: { handler } }: ValidRecord,
  consents: ConsentPeriod[],
  context: UploadContext,
): Promise<Row> {
  const { id, consentVersion, recordedAt, timeZone } = record;
  const studyId = handler.getStudyId ? await handler.getStudyId(record, context) : MAIN_STUDY_ID;
  const envelope = { id, studyId, consentVersion, recordedAt, timeZone };
  if (!isCoveredByConsent(consents, envelope)) throw new RecordRejection('outsideConsent');
  return Object.assign(envelope, await handler.toRow(record, context));
}

/** Decides, in request order, which of one participant's `records` to insert. */
export async function checkUpload(
  records: ParsedRecord[],
  state: UploadState,
  context: UploadContext,
): Promise<CheckedUpload> {
  const knownIds = new Set<string | null>(state.storedRecords.map(({ id }) => id));
  const inserts: CheckedUpload['inserts'] = new Map();
  const duplicates: ValidRecord[] = [];

  async function checkRecord(parsed: ParsedRecord, sequence: number): Promise<UploadResult> {
    const { id } = parsed;
    // Checked first, so that a stored record stays a duplicate even if today's rules would reject it.
    if (knownIds.has(id)) {
      if ('record' in parsed) duplicates.push(parsed);
      return { id, status: 'duplicate' };
    }
    try {
      if ('rejection' in parsed) throw parsed.rejection;
      const row = await buildRow(parsed, state.consents, context);
      const insert = inserts.get(parsed.store) ?? { records: [], rows: [] };
      insert.records.push(parsed.record);
      insert.rows.push(Object.assign(row, { sequence }));
      inserts.set(parsed.store, insert);
      knownIds.add(id);
      return { id, status: 'accepted' };
    } catch (error) {
      if (!(error instanceof RecordRejection)) throw error;
      return { id, status: 'rejected', error: error.toDetail() };
    }
  }

  const firstSequence = state.lastSequence - records.length + 1;
  const results: UploadResult[] = [];
  for (const [index, parsed] of records.entries()) results.push(await checkRecord(parsed, firstSequence + index));
  // A retried conflict is a conflict again, since the phone may not have received the first response.
  const conflictIds = new Set(state.storedRecords.filter(({ isConflict }) => isConflict).map(({ id }) => id));
  return { context, inserts, duplicates, results, conflictIds };
}
