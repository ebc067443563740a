import { isRecordType, recordEnvelopeSchema, type SyncRecord } from '@daymark/contracts';
import { z } from 'zod';
import { describeValidationError } from '../../http/api-error';
import { createInvalidRecordRejection, type RecordRejection } from '../../records/record-handler';
import { RECORD_STORES, type RecordStore } from './record-stores';

export type ValidRecord = { id: string; record: SyncRecord; store: RecordStore };
export type ParsedRecord = ValidRecord | { id: string | null; rejection: RecordRejection };

const envelopeSchema = z.compile(recordEnvelopeSchema);
const identifiedSchema = recordEnvelopeSchema.pick({ id: true });

function parseRecord(input: unknown): ParsedRecord {
  const { data: envelope, error } = envelopeSchema.safeParse(input);
  if (error) {
    const id = identifiedSchema.safeParse(input).data?.id ?? null;
    return { id, rejection: createInvalidRecordRejection(describeValidationError(error, 'record')) };
  }

  const { id, type } = envelope;
  const store = isRecordType(type) && RECORD_STORES.get(type);
  if (!store) return { id, rejection: createInvalidRecordRejection(`type: "${type}" is not a record type`) };

  const payload = store.payloadSchema.safeParse(envelope.payload);
  if (payload.error) {
    return { id, rejection: createInvalidRecordRejection(describeValidationError(payload.error, 'payload')) };
  }
  envelope.payload = payload.data;
  return { id, record: envelope as SyncRecord, store };
}

export type Upload = { participantId: string; records: unknown[]; receivedAt: Date };
export type ParsedUpload = Omit<Upload, 'records'> & { records: ParsedRecord[] };

export function parseUpload({ participantId, records, receivedAt }: Upload): ParsedUpload {
  return { participantId, receivedAt, records: records.map(parseRecord) };
}
