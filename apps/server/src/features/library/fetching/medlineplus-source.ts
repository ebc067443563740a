import { readHealthTopics } from '../importing/medlineplus-reader';
import { findElements, findText, parseXml } from '../importing/xml-elements';
import { CONDITION_NAME, type LibrarySource } from './library-source';
import { createServiceClient } from './service-client';

const PAGE_SIZE = 20;
/** The service allows 85 requests a minute. */
const MINIMUM_INTERVAL_MS = 750;

export const medlinePlusSource: LibrarySource = {
  baseUrl: 'https://wsearch.nlm.nih.gov/ws/',
  async *fetchPages({ baseUrl, timer, contactEmail }) {
    const request = createServiceClient({ baseUrl, timer, minimumIntervalMs: MINIMUM_INTERVAL_MS });
    const sharedParameters = { rettype: 'topic', retmax: PAGE_SIZE, tool: 'daymark', email: contactEmail };
    let pageParameters: Record<string, string | number> = { db: 'healthTopics', term: `"${CONDITION_NAME}"` };
    let fetchedCount = 0;
    while (true) {
      const result = parseXml(await request('query', { ...sharedParameters, ...pageParameters }));
      const documentCount = findElements(result, 'document').length;
      const totalCount = Number.parseInt(findText(result, 'count'));
      if (Number.isNaN(totalCount) || (documentCount === 0 && fetchedCount < totalCount)) {
        throw new Error(`unexpected response: no results from retstart ${fetchedCount}`);
      }
      fetchedCount += documentCount;
      yield { rows: readHealthTopics(result), fetchedCount, totalCount };
      if (fetchedCount >= totalCount) return;
      // A later page is read from the result file that the first request created on one of the servers.
      pageParameters = { file: findText(result, 'file'), server: findText(result, 'server'), retstart: fetchedCount };
    }
  },
};
