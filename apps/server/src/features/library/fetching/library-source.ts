import { z } from 'zod';
import type { SourceRow } from '../importing/source-row';
import type { Timer } from './service-client';

export const CONDITION_NAME = 'multiple sclerosis';

export type SourceSettings = {
  baseUrl: string;
  timer: Timer;
  /** NCBI writes to this address before it blocks a client. */
  contactEmail?: string;
  ncbiApiKey?: string;
};

/** `totalCount` and `fetchedCount` count the service's records; a MedlinePlus topic gives many rows. */
export type FetchedPage = { rows: SourceRow[]; fetchedCount: number; totalCount: number };

export type LibrarySource = { baseUrl: string; fetchPages(settings: SourceSettings): AsyncGenerator<FetchedPage> };

export function parseJsonResponse<Value>(body: string, schema: z.ZodType<Value>): Value {
  const { data, error } = schema.safeParse(JSON.parse(body));
  if (error) throw new Error(`unexpected response: ${z.prettifyError(error)}`);
  return data;
}
