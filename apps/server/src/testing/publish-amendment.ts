import { createHash } from 'node:crypto';
import { findNewestConsentDocument } from '../features/content';
import type { TestServer } from './test-server';

/** Inserts the next version of a study's consent document, with the same text. */
export async function publishAmendment(
  { database, clock }: TestServer,
  { studyId, requiresReconsent }: { studyId: string; requiresReconsent: boolean },
): Promise<void> {
  const previous = (await findNewestConsentDocument(database, studyId))!;
  const version = String(Number(previous.version) + 1);
  const contentHash = createHash('sha256').update(previous.contentHash).digest('hex');
  const columns = { studyId, version, contentHash, requiresReconsent };
  await database
    .insertInto('consentDocuments')
    .values({ ...columns, document: JSON.stringify({ ...previous, ...columns }), publishedAt: clock.now() })
    .execute();
}
