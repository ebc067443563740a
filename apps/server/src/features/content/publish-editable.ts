import { isDeepStrictEqual } from 'node:util';
import type { Announcement, StudyInformation } from '@daymark/contracts';
import { ContentError, type ContentChange, type ContentFile } from './content-file';
import type { SubStudySource } from './content-kinds';
import { findNewestConsentDocument, getContentState } from './content-queries';
import type { Publication } from './publish-versions';

function describeChange(
  subject: { kind: string; name: string },
  stored: object | undefined,
  next: object,
): ContentChange[] {
  // jsonb does not keep the order of keys, so values are compared structurally.
  if (isDeepStrictEqual(stored, next)) return [];
  return [{ ...subject, action: stored ? 'update' : 'add' }];
}

export async function publishSubStudy(
  { path, value }: ContentFile<SubStudySource>,
  { transaction }: Publication,
): Promise<ContentChange[]> {
  const consent = await findNewestConsentDocument(transaction, value.id);
  if (!consent) throw new ContentError(path, 'id', `has no consent; add consents/${value.id}/1.json`);
  const row = { ...value, consentVersion: consent.version };
  const stored = await transaction.selectFrom('subStudies').selectAll().where('id', '=', row.id).executeTakeFirst();
  await transaction
    .insertInto('subStudies')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return describeChange({ kind: 'sub-study', name: row.id }, stored, row);
}

export async function publishAnnouncement(
  { value }: ContentFile<Announcement>,
  { transaction }: Publication,
): Promise<ContentChange[]> {
  const row = { ...value, publishedAt: new Date(value.publishedAt) };
  const stored = await transaction.selectFrom('announcements').selectAll().where('id', '=', row.id).executeTakeFirst();
  await transaction
    .insertInto('announcements')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return describeChange({ kind: 'announcement', name: row.id }, stored, row);
}

export async function publishInformation(
  { value }: ContentFile<StudyInformation>,
  { transaction }: Publication,
): Promise<ContentChange[]> {
  const { information } = await getContentState(transaction);
  await transaction
    .updateTable('contentState')
    .set({ information: JSON.stringify(value) })
    .execute();
  return describeChange({ kind: 'study information', name: 'study' }, information, value);
}
