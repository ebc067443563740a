import {
  idSchema,
  MAIN_STUDY_ID,
  MAXIMUM_WITHDRAWAL_BYTE_COUNT,
  recordEnvelopeSchema,
  withdrawalRequestSchema,
  withdrawalResponseSchema,
} from '@daymark/contracts';
import { z } from 'zod';
import { PARTICIPANT_ACTOR, writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import type { Services } from '../../services';
import { lockAccount } from '../auth/account-lock';
import { assertSessionActive, type ParticipantSession } from '../auth/sessions';
import { storeRecords } from '../sync';
import { endConsents, withdrawParticipant } from './withdraw-participant';

type ConsentEnding = {
  session: ParticipantSession;
  consentId: string;
  isMainStudy: boolean;
  endConsent(transaction: Queryable, studyId: string): Promise<void>;
};

/** Calls `endConsent` only if the named consent is still open, so that a late retry cannot end a later consent. */
function endNamedConsent({ database }: Services, ending: ConsentEnding): Promise<{ withdrawnAt: string }> {
  return database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, ending.session.accountId);
    await assertSessionActive(transaction, ending.session);
    const consentQuery = transaction
      .selectFrom('consents')
      .select(['studyId', 'withdrawnAt'])
      .where('participantId', '=', ending.session.participantId)
      .where('id', '=', ending.consentId)
      .where('studyId', ending.isMainStudy ? '=' : '!=', MAIN_STUDY_ID);
    const consent = await consentQuery.executeTakeFirstOrThrow(() => new ApiError('notFound'));
    if (consent.withdrawnAt === null) await ending.endConsent(transaction, consent.studyId);
    const { withdrawnAt } = await consentQuery.executeTakeFirstOrThrow();
    return { withdrawnAt: withdrawnAt!.toISOString() };
  });
}

function isRecordedBy(record: unknown, timestamp: string): boolean {
  const { data } = recordEnvelopeSchema.safeParse(record);
  return data !== undefined && Date.parse(data.recordedAt) <= Date.parse(timestamp);
}

const withdrawalRoute = defineRoute({
  method: 'post',
  path: '/withdrawal',
  summary: 'Withdraw from the study, and store the last records',
  access: 'participantEvenIfExpired',
  body: withdrawalRequestSchema,
  maximumBodyByteCount: MAXIMUM_WITHDRAWAL_BYTE_COUNT,
  response: withdrawalResponseSchema,
  handle: ({ session, body }, services) =>
    endNamedConsent(services, {
      session,
      consentId: body.consentId,
      isMainStudy: true,
      async endConsent(transaction) {
        const { participantId } = session;
        const now = services.clock.now();
        const records = body.records.filter((record) => isRecordedBy(record, body.requestedAt));
        await storeRecords(transaction, { participantId, records, receivedAt: now });
        const requestedAt = new Date(Math.min(Date.parse(body.requestedAt), now.getTime()));
        await withdrawParticipant(transaction, { participantId, actor: PARTICIPANT_ACTOR, now, requestedAt });
      },
    }),
});

const leaveSubStudyRoute = defineRoute({
  method: 'post',
  path: '/consents/{consentId}/leave',
  summary: 'Leave the sub-study that a consent belongs to',
  access: 'participant',
  params: z.object({ consentId: idSchema }),
  response: withdrawalResponseSchema,
  handle: ({ session, params: { consentId } }, services) =>
    endNamedConsent(services, {
      session,
      consentId,
      isMainStudy: false,
      async endConsent(transaction, studyId) {
        const { participantId } = session;
        const now = services.clock.now();
        await endConsents(transaction, { participantId, studyId, requestedAt: now });
        await writeAuditEntry(transaction, {
          action: 'subStudy.leave',
          actor: PARTICIPANT_ACTOR,
          participantId,
          occurredAt: now,
          details: { consentId, studyId },
        });
      },
    }),
});

export const withdrawalRoutes = [withdrawalRoute, leaveSubStudyRoute];
