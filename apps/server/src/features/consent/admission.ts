import { findOpenConsent, MAIN_STUDY_ID, type ConsentRecord, type ConsentRequest } from '@daymark/contracts';
import { sql } from 'kysely';
import type { ParticipantStatus } from '../../database/core-tables';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { verifyEligibility } from './consent-validation';

export type Signing = {
  accountId: string;
  accountCreatedAt: Date;
  request: ConsentRequest;
  /** The signer's earlier consents, in order of arrival. */
  consents: ConsentRecord[];
  now: Date;
};

async function joinMainStudy(transaction: Queryable, { accountId, request, consents, now }: Signing): Promise<string> {
  const withdrawnAt = consents.findLast(({ studyId }) => studyId === MAIN_STUDY_ID)?.withdrawnAt;
  if (withdrawnAt && Date.parse(request.signedAt) < Date.parse(withdrawnAt)) {
    throw new ApiError(
      'consentRefused',
      "This form is dated before you left the study. Please check your phone's date and time, and sign it again.",
    );
  }
  const eligibility = verifyEligibility(request, now);
  // A participant is active once there is a profile, which someone who rejoins may already have.
  const rejoinedStatus = sql<ParticipantStatus>`
    case when exists (select from profile_fields where participant_id = participants.id) then 'active' else 'consented' end`;
  const { id } = await transaction
    .insertInto('participants')
    .values({ ...eligibility, accountId, status: 'consented', createdAt: now })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ ...eligibility, status: rejoinedStatus }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Checks that the signer may join the study, creates or reinstates the participant if needed, and returns its id. */
export async function admitParticipant(transaction: Queryable, signing: Signing): Promise<string> {
  const { studyId } = signing.request;
  const amendedConsent = findOpenConsent(signing.consents, studyId);
  if (amendedConsent) return amendedConsent.participantId;
  if (studyId === MAIN_STUDY_ID) return joinMainStudy(transaction, signing);

  const mainConsent = findOpenConsent(signing.consents, MAIN_STUDY_ID);
  if (!mainConsent) throw new ApiError('consentRequired', 'Please join the main study first.');
  const subStudy = await transaction
    .selectFrom('subStudies')
    .select('open')
    .where('id', '=', studyId)
    .executeTakeFirst();
  if (!subStudy?.open) throw new ApiError('studyClosed');
  return mainConsent.participantId;
}
