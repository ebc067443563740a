import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Timer } from '../fetching/service-client';

export type Article = { pmid: string; entryDate: string; title?: string; pubtype?: string[] };

type Reply = { status?: number; headers?: Record<string, string>; body: string };

export type PublisherData = {
  healthTopicNames?: string[];
  nctIds?: string[];
  articles?: Article[];
  /** Answers a request in place of the service. */
  intercept?(url: URL): Reply | undefined;
};

/** The most requests that each service accepts within `windowMs`, from one client. */
const RATE_LIMITS = {
  medlineplus: { requestCount: 85, windowMs: 60_000 },
  clinicaltrials: { requestCount: 50, windowMs: 60_000 },
  pubmed: { requestCount: 3, windowMs: 1000 },
};
const ESEARCH_RESULT_CAP = 9999;

const replyJson = (value: unknown): Reply => ({ body: JSON.stringify(value) });

function queryMedlinePlus(parameters: URLSearchParams, names: string[]): Reply {
  const isFirstRequest = parameters.get('db') === 'healthTopics' && parameters.has('term');
  const isLaterRequest = parameters.get('file') === 'viv_1' && parameters.get('server') === 'node1';
  if (!isFirstRequest && !isLaterRequest) return { status: 400, body: '' };
  const startIndex = isLaterRequest ? Number(parameters.get('retstart')) : 0;
  const documents = names.slice(startIndex, startIndex + Number(parameters.get('retmax') ?? 10)).map((name) => {
    const site = `<site title="More on ${name}" url="https://example.org/${name}"/>`;
    const topic = `<health-topic title="${name}" url="https://medlineplus.gov/${name}.html">${site}</health-topic>`;
    return `<document><content name="healthTopic">${parameters.get('rettype') === 'topic' ? topic : ''}</content></document>`;
  });
  const header = `<file>viv_1</file><server>node1</server><count>${names.length}</count>`;
  return { body: `<nlmSearchResult>${header}<list>${documents.join('')}</list></nlmSearchResult>` };
}

function listStudies(parameters: URLSearchParams, nctIds: string[]): Reply {
  const startIndex = Number(parameters.get('pageToken')?.replace('token', '') ?? 0);
  const endIndex = startIndex + Math.min(Number(parameters.get('pageSize') ?? 10), 1000);
  return replyJson({
    studies: nctIds.slice(startIndex, endIndex).map((nctId) => ({
      protocolSection: {
        identificationModule: { nctId, briefTitle: `Trial ${nctId}` },
        descriptionModule: { briefSummary: 'It tests a treatment.' },
      },
    })),
    totalCount: startIndex === 0 && parameters.get('countTotal') === 'true' ? nctIds.length : undefined,
    nextPageToken: endIndex < nctIds.length ? `token${endIndex}` : undefined,
  });
}

function searchArticles(parameters: URLSearchParams, articles: Article[]): Reply {
  const [firstDate, lastDate] = [parameters.get('mindate') ?? '', parameters.get('maxdate') ?? '9999'];
  const matches = articles.filter(({ entryDate }) => entryDate >= firstDate && entryDate <= lastDate);
  const resultCount = Math.min(Number(parameters.get('retmax') ?? 20), ESEARCH_RESULT_CAP);
  const idlist = matches.slice(0, resultCount).map(({ pmid }) => pmid);
  return replyJson({ esearchresult: { count: String(matches.length), idlist } });
}

function summarizeArticles(parameters: URLSearchParams, articles: Article[]): Reply {
  const uids = parameters.get('id')?.split(',') ?? [];
  if (uids.length > 200) return { status: 414, body: '' };
  const requestedIds = new Set(uids);
  const summaries = articles
    .filter(({ pmid }) => requestedIds.has(pmid))
    .map(({ pmid, title = 'An article.', pubtype = ['Journal Article'] }) => [pmid, { uid: pmid, title, pubtype }]);
  return replyJson({ result: { uids, ...Object.fromEntries(summaries) } });
}

/** Serves the three publishers' documented paging, caps and rate limits on a loopback port. Waits take no real time. */
export async function startPublisherServices(data: PublisherData) {
  let timeMs = Date.UTC(2027, 0, 11);
  const timer: Timer = { getTimeMs: () => timeMs, wait: async (durationMs) => void (timeMs += durationMs) };
  const requests: { url: URL; timeMs: number; status: number }[] = [];

  function isRateLimited(url: URL): boolean {
    const service = url.pathname.split('/')[1] as keyof typeof RATE_LIMITS;
    const { requestCount, windowMs } = RATE_LIMITS[service];
    const recentRequests = requests.filter(
      (request) => request.url.pathname.startsWith(`/${service}`) && request.timeMs > timeMs - windowMs,
    );
    return recentRequests.length >= requestCount;
  }

  function answerRequest(url: URL): Reply {
    const { searchParams } = url;
    const routes: Record<string, () => Reply> = {
      '/medlineplus/query': () => queryMedlinePlus(searchParams, data.healthTopicNames ?? []),
      '/clinicaltrials/studies': () => listStudies(searchParams, data.nctIds ?? []),
      '/pubmed/esearch.fcgi': () => searchArticles(searchParams, data.articles ?? []),
      '/pubmed/esummary.fcgi': () => summarizeArticles(searchParams, data.articles ?? []),
    };
    if (isRateLimited(url)) return { status: 429, body: '' };
    return data.intercept?.(url) ?? routes[url.pathname]?.() ?? { status: 404, body: '' };
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    const { status = 200, headers, body } = answerRequest(url);
    requests.push({ url, timeMs, status });
    response.writeHead(status, { ...headers, connection: 'close' }).end(body);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    requests,
    getSettings: (service: keyof typeof RATE_LIMITS) => ({ baseUrl: `${origin}/${service}/`, timer }),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
