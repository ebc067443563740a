import { consentRecordSchema, consentRequestSchema, idSchema } from '@daymark/contracts';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { defineRoute, type Route } from '../../http/route';
import { consumeRateLimit } from '../auth/rate-limits';
import type { Feature } from '../feature';
import { CONSENT_FILE_TYPES, getConsentFileKey, getConsentFileUrl, type ConsentFileType } from './consent-files';
import { renderConsentJob } from './render-consent-job';
import { signConsent } from './sign-consent';

const signConsentRoute = defineRoute({
  method: 'post',
  path: '/consent',
  summary: 'Sign the consent of the main study or of a sub-study',
  access: 'account',
  body: consentRequestSchema,
  maximumBodyByteCount: 1024 * 1024,
  response: consentRecordSchema,
  async handle({ session, body }, services) {
    await consumeRateLimit(services, 'consentsPerAccount', session.accountId);
    return signConsent(services, session, body);
  },
});

function defineFileRoute(fileType: ConsentFileType, summary: string): Route {
  const { mediaType, extension } = CONSENT_FILE_TYPES[fileType];
  return defineRoute({
    method: 'get',
    path: getConsentFileUrl('{consentId}', fileType),
    summary,
    access: 'participant',
    params: z.object({ consentId: idSchema }),
    response: mediaType,
    async handle({ session, params }, { fileStore }) {
      // The key contains the session's participantId, so it cannot name another participant's file.
      const key = getConsentFileKey({ participantId: session.participantId, id: params.consentId }, fileType);
      const bytes = await fileStore.readFile(key);
      if (bytes === null) throw new ApiError('notFound');
      return new Response(new Uint8Array(bytes), {
        headers: {
          'Content-Type': mediaType,
          'Content-Disposition': `attachment; filename="daymark-consent.${extension}"`,
        },
      });
    },
  });
}

export const consentFeature: Feature = {
  routes: [
    signConsentRoute,
    defineFileRoute('pdf', 'Download the PDF of a signed consent'),
    defineFileRoute('signature', 'Download the signature of a signed consent'),
  ],
  jobs: [renderConsentJob],
};
