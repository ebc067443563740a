import { stripVTControlCharacters } from 'node:util';
import { libraryEntrySchema, removeUnstorableCharacters } from '@daymark/contracts';
import { LIBRARY_CONTENT_TYPES, splitWords, type LibraryVocabulary } from '@daymark/domain';
import { z } from 'zod';
import { getHostKey, parseWebUrl } from '../entry-url';
import type { EntryFields, RowProblem, SourceRow } from './source-row';

const { shape } = libraryEntrySchema;

const cleanText = (text: string): string =>
  removeUnstorableCharacters(stripVTControlCharacters(text))
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const textSchema = z
  .string('must be text')
  .nullish()
  .transform((text) => cleanText(text ?? ''));
const toTopicId = (name: string): string => splitWords(name).join('-');

const urlSchema = textSchema.transform((text, context) => {
  const url = parseWebUrl(text);
  if (url && shape.url.safeParse(url.href.replace(/^http:/, 'https:')).success) return url;
  context.addIssue(`must be an address that starts with https://; received "${text.slice(0, 100)}"`);
  return z.NEVER;
});

const contentTypeSchema = z.enum(['', ...LIBRARY_CONTENT_TYPES], {
  error: ({ input }) => `must be one of ${LIBRARY_CONTENT_TYPES.join(', ')}; received "${input}"`,
});

const topicsSchema = z
  .union([z.array(z.string()), textSchema.transform((text) => text.split(/[,;|]/))], 'must be a list of topics')
  .transform((names) => names.map(toTopicId).filter(Boolean))
  .pipe(shape.topics);

const fieldsSchema = z.object({
  title: textSchema.pipe(shape.title),
  url: urlSchema,
  summary: textSchema.pipe(shape.summary),
  source: textSchema.pipe(z.literal('').or(shape.source)),
  contentType: textSchema.transform((text) => text.toLowerCase()).pipe(contentTypeSchema),
  topics: topicsSchema,
  topicContext: z.string().default(''),
});

/** An empty `summary`, `source`, `contentType` or `topics` means that the row does not give it. */
export type ValidRow = z.infer<typeof fieldsSchema>;
export type LocatedProblem = RowProblem & { location: string };
export type ValidationResult = { validRows: ValidRow[]; retractedUrls: URL[]; problems: LocatedProblem[] };

type ValidationContext = { vocabulary: LibraryVocabulary; httpsHosts: Set<string> };

function parseFieldsUrl({ url }: EntryFields): URL | null {
  return typeof url === 'string' ? parseWebUrl(url.trim()) : null;
}

/** Returns the hosts that `rows` link to with `https`. */
export function listHttpsHosts(rows: SourceRow[]): string[] {
  const urls = rows.map((row) => ('fields' in row ? parseFieldsUrl(row.fields) : null));
  return urls.flatMap((url) => (url?.protocol === 'https:' ? [url.host] : []));
}

export function validateRows(rows: SourceRow[], { vocabulary, httpsHosts }: ValidationContext): ValidationResult {
  const result: ValidationResult = { validRows: [], retractedUrls: [], problems: [] };
  const topicIdsByName = new Map([
    ...vocabulary.topics.map(({ id, label }) => [toTopicId(label), id] as const),
    ...vocabulary.topics.map(({ id }) => [toTopicId(id), id] as const),
  ]);

  function validateFields(fields: EntryFields): RowProblem | undefined {
    const { data: row, error } = fieldsSchema.safeParse(fields);
    if (error) {
      const message = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; ');
      return { severity: 'rejected', message };
    }
    if (fields.isRetracted) {
      result.retractedUrls.push(row.url);
      return { severity: 'skipped', message: 'the article is retracted, or is a notice of retraction' };
    }
    // US government sites must serve HTTPS. For any other host, only an https link to it shows that it does.
    if (!httpsHosts.has(row.url.host) && !getHostKey(row.url).endsWith('.gov')) {
      return { severity: 'skipped', message: `${row.url.href} is not https; give the page's https address` };
    }
    row.url.protocol = 'https:';
    const topics = [...new Set(row.topics.map((name) => topicIdsByName.get(name) ?? name))];
    result.validRows.push({ ...row, topics });
    const unknownTopic = row.topics.find((name) => !topicIdsByName.has(name));
    if (unknownTopic) return { severity: 'warning', message: `the topic "${unknownTopic}" is not in the vocabulary` };
    return undefined;
  }

  for (const row of rows) {
    const problem = 'problem' in row ? row.problem : validateFields(row.fields);
    if (problem) result.problems.push({ location: row.location, ...problem });
  }
  return result;
}
