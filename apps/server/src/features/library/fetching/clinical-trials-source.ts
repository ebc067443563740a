import { z } from 'zod';
import { createTrialRow } from '../importing/publisher-records';
import { CONDITION_NAME, parseJsonResponse, type LibrarySource } from './library-source';
import { createServiceClient } from './service-client';

const MAXIMUM_PAGE_SIZE = 1000;
/** The service allows about 50 requests a minute. */
const MINIMUM_INTERVAL_MS = 1250;

const studySchema = z.object({
  protocolSection: z.object({
    identificationModule: z.object({ nctId: z.string(), briefTitle: z.string().default('') }),
    descriptionModule: z.object({ briefSummary: z.string().optional() }).optional(),
  }),
});

const pageSchema = z.object({
  studies: z.array(studySchema),
  /** Only on the first page. */
  totalCount: z.number().optional(),
  nextPageToken: z.string().optional(),
});

export const clinicalTrialsSource: LibrarySource = {
  baseUrl: 'https://clinicaltrials.gov/api/v2/',
  async *fetchPages({ baseUrl, timer }) {
    const request = createServiceClient({ baseUrl, timer, minimumIntervalMs: MINIMUM_INTERVAL_MS });
    let pageToken: string | undefined;
    let fetchedCount = 0;
    let totalCount = 0;
    do {
      const body = await request('studies', {
        'query.cond': `"${CONDITION_NAME}"`,
        fields: 'NCTId,BriefTitle,BriefSummary',
        pageSize: MAXIMUM_PAGE_SIZE,
        countTotal: 'true',
        pageToken,
      });
      const page = parseJsonResponse(body, pageSchema);
      const rows = page.studies.map(({ protocolSection: { identificationModule, descriptionModule } }) => {
        const { nctId, briefTitle } = identificationModule;
        return createTrialRow(nctId, { nctId, title: briefTitle, summary: descriptionModule?.briefSummary ?? '' });
      });
      fetchedCount += rows.length;
      totalCount = page.totalCount ?? totalCount;
      pageToken = page.nextPageToken;
      yield { rows, fetchedCount, totalCount };
    } while (pageToken);
  },
};
