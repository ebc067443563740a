import {
  announcementsResponseSchema,
  consentDocumentSchema,
  idSchema,
  studyContentSchema,
  versionSchema,
} from '@daymark/contracts';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import { findConsentDocument, getContentState, getStudyContent, listAnnouncements } from './content-queries';
import { renderPrivacyPage } from './privacy-page';

const consentDocumentRoute = defineRoute({
  method: 'get',
  path: '/consent-documents/{studyId}',
  summary: "Get a study's consent, by default its newest version",
  access: 'public',
  params: z.object({ studyId: idSchema }),
  query: z.object({ version: versionSchema.optional() }),
  response: consentDocumentSchema,
  async handle({ params: { studyId }, query: { version } }, { database }) {
    const document = await findConsentDocument(database, studyId, version);
    if (!document) throw new ApiError('notFound', "That consent form isn't available. Please try again later.");
    return document;
  },
});

const studyContentRoute = defineRoute({
  method: 'get',
  path: '/study-content',
  summary: 'Get the survey definitions, sub-studies, contacts and privacy policy',
  access: 'public',
  response: studyContentSchema,
  handle: (_request, { database }) => getStudyContent(database),
});

const announcementsRoute = defineRoute({
  method: 'get',
  path: '/announcements',
  summary: "List the study team's announcements, newest first",
  access: 'account',
  response: announcementsResponseSchema,
  handle: async (_request, { database, clock }) => ({ announcements: await listAnnouncements(database, clock.now()) }),
});

const privacyRoute = defineRoute({
  method: 'get',
  path: '/privacy',
  summary: 'Get the privacy policy as a web page',
  access: 'public',
  response: 'text/html',
  async handle(_request, { database }) {
    const { information } = await getContentState(database);
    if (information.privacyPolicy.length === 0) throw new ApiError('notFound');
    return new Response(String(await renderPrivacyPage(information)), {
      headers: {
        'Content-Type': 'text/html; charset=utf-8',
        'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
      },
    });
  },
});

export const contentRoutes = [consentDocumentRoute, studyContentRoute, announcementsRoute, privacyRoute];
