import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Queryable } from '../../database/database';
import { publishLibraryContent } from '../library/publish-library';
import {
  listJsonFiles,
  readContentFiles,
  type ContentChange,
  type ContentFile,
  type ContentKind,
} from './content-file';
import { ANNOUNCEMENT_KIND, CONSENT_KIND, INFORMATION_KIND, SUB_STUDY_KIND, SURVEY_KIND } from './content-kinds';
import { publishAnnouncement, publishInformation, publishSubStudy } from './publish-editable';
import { publishConsent, publishSurvey, type Publication } from './publish-versions';

const LIBRARY_PREFIX = 'library/';
const KNOWN_PREFIXES = [
  ...[CONSENT_KIND, SURVEY_KIND, SUB_STUDY_KIND, ANNOUNCEMENT_KIND, INFORMATION_KIND].map(({ prefix }) => prefix),
  LIBRARY_PREFIX,
];

/** Refuses a wrong directory or a misplaced file, either of which would otherwise be reported as "no changes". */
async function listContentPaths(directory: string): Promise<string[]> {
  const isDirectory = await stat(directory).then(
    (entry) => entry.isDirectory(),
    () => false,
  );
  if (!isDirectory) throw new Error(`${directory}: is not a directory`);
  const expectation = `expected ${KNOWN_PREFIXES.join(', ')}`;
  const paths = await listJsonFiles(directory);
  if (paths.length === 0) throw new Error(`${directory}: has no content; ${expectation}`);
  const unknownPath = paths.find((path) => !KNOWN_PREFIXES.some((prefix) => path.startsWith(prefix)));
  if (unknownPath) throw new Error(`${join(directory, unknownPath)}: is not in a content location; ${expectation}`);
  return paths;
}

type PublishOptions = Omit<Publication, 'transaction'> & { directory: string };

/**
 * Validates and publishes the files in `directory`, and returns what changed. Published content that has no file there
 * is left as it is. The caller rolls `transaction` back if this throws.
 */
export async function publishContent(
  transaction: Queryable,
  { directory, ...options }: PublishOptions,
): Promise<ContentChange[]> {
  const paths = await listContentPaths(directory);
  await transaction.selectFrom('contentState').select('revision').forUpdate().execute();

  const changes: ContentChange[] = [];
  async function publishKind<Value>(
    kind: ContentKind<Value>,
    publishFile: (file: ContentFile<Value>, publication: Publication) => Promise<ContentChange[]>,
  ): Promise<void> {
    for (const file of await readContentFiles(directory, kind)) {
      changes.push(...(await publishFile(file, { transaction, ...options })));
    }
  }

  // Consents come first, because sub-studies and surveys refer to them.
  await publishKind(CONSENT_KIND, publishConsent);
  await publishKind(SUB_STUDY_KIND, publishSubStudy);
  await publishKind(SURVEY_KIND, publishSurvey);
  await publishKind(ANNOUNCEMENT_KIND, publishAnnouncement);
  await publishKind(INFORMATION_KIND, publishInformation);
  if (changes.length > 0) await transaction.updateTable('contentState').set({ revision: randomUUID() }).execute();
  if (paths.some((path) => path.startsWith(LIBRARY_PREFIX))) {
    changes.push(...(await publishLibraryContent(transaction, directory)));
  }
  return changes;
}
