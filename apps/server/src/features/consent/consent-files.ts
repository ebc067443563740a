export const CONSENT_FILE_TYPES = {
  pdf: { extension: 'pdf', mediaType: 'application/pdf' },
  signature: { extension: 'png', mediaType: 'image/png' },
};

export type ConsentFileType = keyof typeof CONSENT_FILE_TYPES;

export function getConsentFileKey(consent: { participantId: string; id: string }, fileType: ConsentFileType): string {
  return `consents/${consent.participantId}/${consent.id}.${CONSENT_FILE_TYPES[fileType].extension}`;
}

export function listConsentFileKeys(consent: { participantId: string; id: string }): string[] {
  return [getConsentFileKey(consent, 'signature'), getConsentFileKey(consent, 'pdf')];
}

export function getConsentFileUrl(consentId: string, fileType: ConsentFileType): string {
  return `/consents/${consentId}/${fileType}`;
}
