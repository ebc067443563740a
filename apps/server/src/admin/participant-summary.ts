import { DEFAULT_SHARING, isSharingEnabled, type SharingKey } from '@daymark/contracts';
import type { Queryable } from '../database/database';
import type { Report } from './output';

export async function describeParticipant(database: Queryable, participantId: string): Promise<Report> {
  const participant = await database
    .selectFrom('participants')
    .leftJoin('accounts', 'accounts.id', 'participants.accountId')
    .leftJoin('participantProfiles as profiles', (join) => join.on('profiles.participantId', '=', participantId))
    .select(['participants.id', 'subjectId', 'email', 'status', 'participants.createdAt as joinedAt', 'birthDate'])
    .select(['hasMs', 'diagnosisYear', 'msType', 'sex', 'dominantHand', 'reminderTime', 'timezone'])
    .where('participants.id', '=', participantId)
    .executeTakeFirstOrThrow();
  const sharingChanges = await database
    .selectFrom('sharingPreferences')
    .select(['key', 'isEnabled', 'date'])
    .where('participantId', '=', participantId)
    .orderBy('sequence')
    .execute();
  const consents = await database
    .selectFrom('consents')
    .select(['studyId', 'version', 'signedAt', 'withdrawnAt'])
    .where('participantId', '=', participantId)
    .orderBy('arrivalOrder')
    .execute();
  const sharingKeys = Object.keys(DEFAULT_SHARING) as SharingKey[];
  const sharing = Object.fromEntries(sharingKeys.map((key) => [key, isSharingEnabled(sharingChanges, key)]));
  return { participant, sharing, consents };
}
