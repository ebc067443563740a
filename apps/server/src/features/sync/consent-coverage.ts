/** One signed consent. `signedAtMs` is by the phone's clock, but never later than the consent's arrival. */
export type ConsentPeriod = { studyId: string; version: string; signedAtMs: number; withdrawnAtMs: number | null };

type RecordOrigin = { studyId: string; consentVersion: string; recordedAt: string };

/**
 * A record is covered if its version was signed, unless it was recorded after leaving the study and before rejoining.
 * `recordedAt` is compared only for a participant who has left, so a wrong clock alone never rejects a record.
 */
export function isCoveredByConsent(allConsents: ConsentPeriod[], record: RecordOrigin): boolean {
  const consents = allConsents.filter(({ studyId }) => studyId === record.studyId);
  if (!consents.some(({ version }) => version === record.consentVersion)) return false;
  if (consents.every(({ withdrawnAtMs }) => withdrawnAtMs === null)) return true;

  const recordedAtMs = Date.parse(record.recordedAt);
  const hasEnded = ({ withdrawnAtMs }: ConsentPeriod): boolean =>
    withdrawnAtMs !== null && withdrawnAtMs < recordedAtMs;
  const isInForce = (consent: ConsentPeriod): boolean => consent.signedAtMs <= recordedAtMs && !hasEnded(consent);
  return !consents.some(hasEnded) || consents.some(isInForce);
}
