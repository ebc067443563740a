import { z } from 'zod';
import { convertHtmlToText, createPubmedRow } from '../importing/publisher-records';
import { createProblemRow, type SourceRow } from '../importing/source-row';
import { CONDITION_NAME, parseJsonResponse, type LibrarySource, type SourceSettings } from './library-source';
import { createServiceClient, type ServiceClient } from './service-client';

/** Retracted articles are included, so that a run can hide those that an earlier run stored. */
const SEARCH_TERM = `"${CONDITION_NAME}"[majr] AND english[la]`;
/** ESearch is documented to return 10,000 records of a query, and refuses to go past 9,999. */
const MAXIMUM_RESULT_COUNT = 9999;
/** NCBI asks for POST above about 200 ids. */
const SUMMARY_BATCH_SIZE = 200;
/** NCBI allows 3 requests a second, or 10 with an API key. */
const MINIMUM_INTERVAL_MS = { withoutKey: 350, withKey: 110 };
const DAY_MS = 86_400_000;
const FIRST_DAY = Date.UTC(1800, 0, 1) / DAY_MS;

/** Days since 1970-01-01, inclusive. */
type DayRange = { firstDay: number; lastDay: number };

const searchSchema = z.object({
  esearchresult: z.union([
    z.object({ ERROR: z.string() }),
    z.object({ count: z.coerce.number(), idlist: z.array(z.string()) }),
  ]),
});
const summariesSchema = z.object({ result: z.record(z.string(), z.unknown()) });
const summarySchema = z.object({ title: z.string().min(1), pubtype: z.array(z.string()).default([]) });

function createEutilsClient({ baseUrl, timer, contactEmail, ncbiApiKey }: SourceSettings): ServiceClient {
  const minimumIntervalMs = ncbiApiKey ? MINIMUM_INTERVAL_MS.withKey : MINIMUM_INTERVAL_MS.withoutKey;
  const request = createServiceClient({ baseUrl, timer, minimumIntervalMs });
  const sharedParameters = { db: 'pubmed', retmode: 'json', tool: 'daymark', email: contactEmail, api_key: ncbiApiKey };
  return (path, parameters) => request(path, { ...sharedParameters, ...parameters });
}

const formatDay = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10).replaceAll('-', '/');

/** Returns the ids that entered PubMed in `range`, newest first. A range above the result cap is halved. */
async function searchIds(request: ServiceClient, { firstDay, lastDay }: DayRange): Promise<string[]> {
  const body = await request('esearch.fcgi', {
    term: SEARCH_TERM,
    datetype: 'edat',
    mindate: formatDay(firstDay),
    maxdate: formatDay(lastDay),
    retmax: MAXIMUM_RESULT_COUNT,
  });
  const { esearchresult: result } = parseJsonResponse(body, searchSchema);
  if ('ERROR' in result) throw new Error(`ESearch failed: ${result.ERROR}`);
  if (result.count <= MAXIMUM_RESULT_COUNT) return result.idlist;
  if (firstDay === lastDay) throw new Error(`${formatDay(firstDay)} has more than ${MAXIMUM_RESULT_COUNT} records`);
  const middleDay = Math.floor((firstDay + lastDay) / 2);
  const newerIds = await searchIds(request, { firstDay: middleDay + 1, lastDay });
  return newerIds.concat(await searchIds(request, { firstDay, lastDay: middleDay }));
}

/** ESummary returns no abstracts. */
async function fetchRows(request: ServiceClient, pmids: string[]): Promise<SourceRow[]> {
  const { result } = parseJsonResponse(await request('esummary.fcgi', { id: pmids.join() }), summariesSchema);
  return pmids.map((pmid) => {
    const location = `PMID ${pmid}`;
    const { data: summary } = summarySchema.safeParse(result[pmid]);
    if (!summary) return createProblemRow(location, 'skipped', 'PubMed returned no title');
    const title = convertHtmlToText(summary.title);
    return createPubmedRow(location, { pmid, title, publicationTypes: summary.pubtype });
  });
}

export const pubmedSource: LibrarySource = {
  baseUrl: 'https://eutils.ncbi.nlm.nih.gov/entrez/eutils/',
  async *fetchPages(settings) {
    const request = createEutilsClient(settings);
    const lastDay = Math.ceil(settings.timer.getTimeMs() / DAY_MS);
    const pmids = await searchIds(request, { firstDay: FIRST_DAY, lastDay });
    for (let startIndex = 0; startIndex < pmids.length; startIndex += SUMMARY_BATCH_SIZE) {
      const rows = await fetchRows(request, pmids.slice(startIndex, startIndex + SUMMARY_BATCH_SIZE));
      yield { rows, fetchedCount: startIndex + rows.length, totalCount: pmids.length };
    }
  },
};
