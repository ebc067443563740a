import { CRISIS_TOPIC, LIBRARY_CONTENT_TYPES, type LibraryEntry, type LibraryVocabulary } from '@daymark/domain';
import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';

export const LIBRARY_PAGE_SIZE = 20;

const libraryContentTypeSchema = z.enum(LIBRARY_CONTENT_TYPES);
const httpsUrlSchema = createTextSchema(2000).regex(/^https:\/\/[^\s/]+\S*$/, 'must be an https address');

export const libraryEntrySchema = z.object({
  title: createTextSchema(1000).min(1, 'must not be empty'),
  summary: createTextSchema(2000),
  url: httpsUrlSchema,
  source: createTextSchema(300).min(1, 'must not be empty'),
  contentType: libraryContentTypeSchema,
  topics: z.array(idSchema),
}) satisfies z.ZodType<LibraryEntry>;

const libraryTopicSchema = z.object({
  id: idSchema,
  label: z.string().min(1),
  group: z.string().min(1),
  terms: z.record(z.string().min(1), z.string()),
  hints: z.string(),
});

export const libraryVocabularySchema = z.object({
  conditionTerm: z.string().min(1),
  stopWords: z.string(),
  equivalentWords: z.array(z.string()),
  topics: z
    .array(libraryTopicSchema)
    .refine((topics) => new Set(topics.map(({ id }) => id)).size === topics.length, 'must have unique ids')
    .refine((topics) => topics.some(({ id }) => id === CRISIS_TOPIC), `must include the topic "${CRISIS_TOPIC}"`),
}) satisfies z.ZodType<LibraryVocabulary>;

/** Query parameters of `GET /library`. */
export const librarySearchRequestSchema = z.object({
  query: z.string().default(''),
  topic: idSchema.optional(),
  contentType: libraryContentTypeSchema.optional(),
  spelling: z.enum(['corrected', 'exact']).default('corrected'),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
export type LibrarySearchRequest = z.infer<typeof librarySearchRequestSchema>;

export const librarySearchResponseSchema = z.object({
  entries: z.array(libraryEntrySchema),
  /** The matches of each type, whichever `contentType` was requested. */
  counts: z.record(libraryContentTypeSchema, z.number().int()),
  correctedQuery: z.string().nullable(),
  /** If true, the first entry of the first page is the 988 Lifeline, which `counts` leaves out. */
  isCrisis: z.boolean(),
  nextOffset: z.number().int().nullable(),
});
export type LibrarySearchResponse = z.infer<typeof librarySearchResponseSchema>;

/** Response of `GET /library/catalog`: what the phone needs to search offline as the server does. */
export const libraryCatalogSchema = z.object({
  entryCount: z.number().int(),
  vocabulary: libraryVocabularySchema,
  hiddenUrls: z.array(z.string()),
});
export type LibraryCatalog = z.infer<typeof libraryCatalogSchema>;
