import type { LocalDate } from '@daymark/domain';
import type { z } from 'zod';

/** Declares how the phone and the server validate, identify and index one type of synchronized record. */
export type RecordTypeDefinition<Payload> = {
  payloadSchema: z.ZodType<Payload>;
  /** Of several records with one key, the last to arrive counts if the type is mutable, else the first. */
  isMutable: boolean;
  /** Defaults to the record's id. */
  getKey?(payload: NoInfer<Payload>): string;
  /** The date that range queries on the phone filter by. */
  getDate?(payload: NoInfer<Payload>): LocalDate;
};

export function defineRecordType<Payload>(definition: RecordTypeDefinition<Payload>): RecordTypeDefinition<Payload> {
  return definition;
}
