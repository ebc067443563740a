import type { Announcement, ConsentDocument, StudyContent, StudyInformation } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { definePreparedStatement } from '../../database/prepared-statement';

const selectRevision = definePreparedStatement<{ revision: string }>(
  'select-content-revision',
  'select revision from content_state',
);

export function getContentState(database: Queryable): Promise<{ revision: string; information: StudyInformation }> {
  return database.selectFrom('contentState').select(['revision', 'information']).executeTakeFirstOrThrow();
}

export async function getContentRevision(database: Queryable): Promise<string> {
  const [state] = await selectRevision(database, []);
  return state!.revision;
}

/** Without `version`, returns the newest. */
export async function findConsentDocument(
  database: Queryable,
  studyId: string,
  version?: string,
): Promise<ConsentDocument | undefined> {
  let query = database.selectFrom('consentDocuments').select('document').where('studyId', '=', studyId);
  if (version !== undefined) query = query.where('version', '=', version);
  return (await query.orderBy('publicationOrder', 'desc').limit(1).executeTakeFirst())?.document;
}

export function findNewestConsentDocument(database: Queryable, studyId: string): Promise<ConsentDocument | undefined> {
  return findConsentDocument(database, studyId);
}

/** The revision is read first, so that a concurrent publish makes the phone fetch again instead of missing it. */
export async function getStudyContent(database: Queryable): Promise<StudyContent> {
  const state = await getContentState(database);
  const surveys = await database
    .selectFrom('surveyDefinitions')
    .select('definition')
    .orderBy('id')
    .orderBy('version')
    .execute();
  const subStudies = await database.selectFrom('subStudies').selectAll().orderBy('title').execute();
  return { ...state, surveyDefinitions: surveys.map(({ definition }) => definition), subStudies };
}

/** An announcement with a future `publishedAt` is left out until then. */
export async function listAnnouncements(database: Queryable, now: Date): Promise<Announcement[]> {
  const rows = await database
    .selectFrom('announcements')
    .selectAll()
    .where('publishedAt', '<=', now)
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}
