import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { SurveyDefinition } from '@daymark/domain';
import type { Queryable } from '../../database/database';
import { compareVersions, ContentError, type ContentChange, type ContentFile } from './content-file';
import type { ConsentSource } from './content-kinds';
import { findConsentDocument, findNewestConsentDocument } from './content-queries';

export type Publication = {
  transaction: Queryable;
  publishedAt: Date;
  /** Whether a new consent version may lack `irbApproval`. */
  allowUnapproved: boolean;
};

function assertUnchanged({ path, value }: ContentFile<object>, published: object): void {
  const fields = Object.keys(value);
  const changedField = fields.find(
    (field) => !isDeepStrictEqual(Reflect.get(value, field), Reflect.get(published, field)),
  );
  if (changedField === undefined) return;
  throw new ContentError(
    path,
    changedField,
    'differs from the published version, which never changes; add a new version',
  );
}

function assertNewest(
  { path, value }: ContentFile<{ version: string | number }>,
  newestVersion?: string | number,
): void {
  if (newestVersion === undefined || compareVersions(String(value.version), String(newestVersion)) > 0) return;
  throw new ContentError(path, 'version', `must be greater than the published version ${newestVersion}`);
}

export async function publishConsent(
  file: ContentFile<ConsentSource>,
  publication: Publication,
): Promise<ContentChange[]> {
  const { transaction, publishedAt, allowUnapproved } = publication;
  const { studyId, version, requiresReconsent, irbApproval } = file.value;
  const published = await findConsentDocument(transaction, studyId, version);
  if (published) {
    assertUnchanged(file, published);
    return [];
  }

  assertNewest(file, (await findNewestConsentDocument(transaction, studyId))?.version);
  if (irbApproval === null && !allowUnapproved) {
    throw new ContentError(file.path, 'irbApproval', 'is required; pass --allow-unapproved to publish it as a sample');
  }
  // Parsing puts the fields in the schema's order, so the file's formatting does not affect the hash.
  const contentHash = createHash('sha256').update(JSON.stringify(file.value)).digest('hex');
  const document = JSON.stringify({ ...file.value, contentHash });
  await transaction
    .insertInto('consentDocuments')
    .values({ studyId, version, contentHash, requiresReconsent, document, publishedAt })
    .execute();
  await transaction.updateTable('subStudies').set({ consentVersion: version }).where('id', '=', studyId).execute();
  return [
    {
      kind: requiresReconsent ? 'consent (requires reconsent)' : 'consent',
      name: `${studyId}/${version}`,
      action: 'add',
    },
  ];
}

export async function publishSurvey(
  file: ContentFile<SurveyDefinition>,
  { transaction, publishedAt }: Publication,
): Promise<ContentChange[]> {
  const { id, version, studyId } = file.value;
  const versions = await transaction
    .selectFrom('surveyDefinitions')
    .select(['version', 'studyId', 'definition'])
    .where('id', '=', id)
    .orderBy('version', 'desc')
    .execute();
  const published = versions.find((candidate) => candidate.version === version);
  if (published) {
    assertUnchanged(file, published.definition);
    return [];
  }

  const [newest] = versions;
  assertNewest(file, newest?.version);
  if (newest && newest.studyId !== studyId) {
    throw new ContentError(file.path, 'studyId', `must be "${newest.studyId}", as in the published versions`);
  }
  if (!(await findNewestConsentDocument(transaction, studyId))) {
    throw new ContentError(file.path, 'studyId', `must name a study that has a consent; received "${studyId}"`);
  }
  await transaction
    .insertInto('surveyDefinitions')
    .values({ id, version, studyId, definition: JSON.stringify(file.value), publishedAt })
    .execute();
  return [{ kind: 'survey', name: `${id}/${version}`, action: 'add' }];
}
