import { findOpenConsent, type ConsentRecord, type ConsentRequest } from '@daymark/contracts';
import { PARTICIPANT_ACTOR, writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import type { Services } from '../../services';
import { lockAccount } from '../auth/account-lock';
import { assertSessionActive, type AccountSession } from '../auth/sessions';
import { admitParticipant, type Signing } from './admission';
import { getConsentFileKey, getConsentFileUrl } from './consent-files';
import { listConsentRecords } from './consent-records';
import { assertConsentComplete } from './consent-validation';
import { renderConsentJob } from './render-consent-job';
import { renderSignature } from './signature-image';

async function insertConsent(transaction: Queryable, participantId: string, { request, now }: Signing): Promise<void> {
  const { signature, eligibility, ...columns } = request;
  await transaction
    .insertInto('consents')
    .values({
      ...columns,
      participantId,
      signedName: request.signedName.normalize('NFC'),
      signatureMethod: signature.method,
      signatureUrl: getConsentFileUrl(request.id, 'signature'),
      quizAttempts: JSON.stringify(request.quizAttempts),
      signedAt: new Date(request.signedAt),
      receivedAt: now,
    })
    .execute();
  await writeAuditEntry(transaction, {
    action: 'consent.sign',
    actor: PARTICIPANT_ACTOR,
    participantId,
    occurredAt: now,
    details: { consentId: request.id, studyId: request.studyId, version: request.version },
  });
  await enqueueJob(transaction, renderConsentJob, { participantId, consentId: request.id });
}

async function storeConsent(transaction: Queryable, signing: Signing, services: Services): Promise<ConsentRecord> {
  const { request, consents } = signing;
  const repeatedConsent = consents.find(({ id }) => id === request.id);
  if (repeatedConsent) return repeatedConsent;

  const versions = await transaction
    .selectFrom('consentDocuments')
    .select(['version', 'contentHash', 'requiresReconsent', 'document'])
    .where('studyId', '=', request.studyId)
    .orderBy('publicationOrder')
    .execute();
  const signedIndex = versions.findIndex(({ version }) => version === request.version);
  const signedVersion = versions[signedIndex];
  if (signedVersion?.contentHash !== request.contentHash) throw new ApiError('consentOutdated');
  const laterVersions = versions.slice(signedIndex + 1);
  // Signing up again, or on a second phone, does not repeat a consent that is still in force.
  const openConsent = findOpenConsent(consents, request.studyId);
  if (openConsent && [signedVersion, ...laterVersions].some(({ version }) => version === openConsent.version)) {
    return openConsent;
  }
  if (laterVersions.some(({ requiresReconsent }) => requiresReconsent)) throw new ApiError('consentOutdated');
  assertConsentComplete(request, signedVersion.document, signing);

  const participantId = await admitParticipant(transaction, signing);
  await insertConsent(transaction, participantId, signing);
  const records = await listConsentRecords(transaction, participantId);
  // The file is written last and before the commit, so that no consent exists without its signature.
  const signatureKey = getConsentFileKey({ participantId, id: request.id }, 'signature');
  await services.fileStore.writeFile(signatureKey, await renderSignature(request.signature));
  return records.at(-1)!;
}

/** Joins or rejoins the main study, joins a sub-study, or signs an amendment. Repeating a request changes nothing. */
export function signConsent(
  services: Services,
  session: AccountSession,
  request: ConsentRequest,
): Promise<ConsentRecord> {
  const { accountId } = session;
  return services.database.transaction().execute(async (transaction) => {
    const { participantId, createdAt: accountCreatedAt } = await lockAccount(transaction, accountId);
    await assertSessionActive(transaction, session);
    const consents = participantId === null ? [] : await listConsentRecords(transaction, participantId);
    const signing = { accountId, accountCreatedAt, request, consents, now: services.clock.now() };
    return storeConsent(transaction, signing, services);
  });
}
