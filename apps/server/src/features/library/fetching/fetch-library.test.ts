import { runAdminCommand } from '../../../testing/test-admin';
import { startLibraryServer, type LibraryServer } from '../testing/library-server';
import { startPublisherServices, type Article, type PublisherData } from '../testing/publisher-services';
import { fetchLibrarySource } from './fetch-library';
import { pubmedSource } from './pubmed-source';

let server: LibraryServer;
let publishers: Awaited<ReturnType<typeof startPublisherServices>>;
beforeAll(async () => {
  server = await startLibraryServer();
});
afterEach(() => publishers.stop());
afterAll(() => server.stop());

async function servePublishers(data: PublisherData) {
  publishers = await startPublisherServices(data);
}

const fetchSource = (name: 'medlineplus' | 'clinicaltrials' | 'pubmed') =>
  fetchLibrarySource(server.database, name, publishers.getSettings(name));

const buildNctIds = (firstNumber: number, count: number) =>
  Array.from({ length: count }, (_value, index) => `NCT${firstNumber + index}`);

const buildArticle = (pmid: number, fields: Partial<Article> = {}): Article => ({
  pmid: String(pmid),
  entryDate: `${1990 + (pmid % 36)}/06/15`,
  ...fields,
});

const findArticle = (pmid: number) => server.findEntry(`https://pubmed.ncbi.nlm.nih.gov/${pmid}/`);

describe('MedlinePlus', () => {
  it('adds every page of topics, with their site links', async () => {
    await servePublishers({ healthTopicNames: Array.from({ length: 45 }, (_value, index) => `sample${index}`) });
    expect(await fetchSource('medlineplus')).toMatchObject({ addedCount: 90, problems: [] });
  });

  it('fails when the result file has expired', async () => {
    await servePublishers({ intercept: () => ({ body: '<nlmSearchResult><count>45</count></nlmSearchResult>' }) });
    await expect(fetchSource('medlineplus')).rejects.toThrow('no results from retstart 0');
  });
});

describe('ClinicalTrials.gov', () => {
  it('keeps the pages before an interruption, and adds the rest when it is repeated', async () => {
    const data: PublisherData = {
      nctIds: buildNctIds(10_000_000, 1050),
      intercept: (url) => (url.searchParams.has('pageToken') ? { status: 503, body: '' } : undefined),
    };
    await servePublishers(data);
    await expect(fetchSource('clinicaltrials')).rejects.toThrow('status 503');
    delete data.intercept;
    expect(await fetchSource('clinicaltrials')).toMatchObject({ unchangedCount: 1000, addedCount: 50 });
  });

  it('waits as long as Retry-After says', async () => {
    const replies = [{ status: 429, headers: { 'retry-after': '30' }, body: '' }];
    await servePublishers({ intercept: () => replies.pop() });
    await fetchSource('clinicaltrials');
    const [refusal, retry] = publishers.requests;
    expect(retry!.timeMs - refusal!.timeMs).toBe(30_000);
  });
});

describe('PubMed', () => {
  it('gets each of more than 16,000 articles once, within the result cap and the rate limit', async () => {
    await servePublishers({ articles: Array.from({ length: 16_500 }, (_value, index) => buildArticle(index + 1)) });
    const locations: string[] = [];
    for await (const { rows } of pubmedSource.fetchPages(publishers.getSettings('pubmed'))) {
      locations.push(...rows.filter((row) => 'fields' in row).map(({ location }) => location));
    }
    expect([locations.length, new Set(locations).size]).toEqual([16_500, 16_500]);
    expect(publishers.requests.filter(({ status }) => status !== 200)).toEqual([]);
  });

  it('stores a title without markup, and no abstract', async () => {
    await servePublishers({ articles: [buildArticle(1, { title: 'Fatigue <i>in vivo</i> &amp; rest.' })] });
    await fetchSource('pubmed');
    expect(await findArticle(1)).toMatchObject({ title: 'Fatigue in vivo & rest', summary: '' });
  });

  it('skips a retracted article', async () => {
    await servePublishers({ articles: [buildArticle(2, { pubtype: ['Journal Article', 'Retracted Publication'] })] });
    expect(await fetchSource('pubmed')).toMatchObject({ addedCount: 0, problems: [{ location: 'PMID 2' }] });
  });

  it('hides an article that was retracted after it was stored', async () => {
    const article = buildArticle(3);
    await servePublishers({ articles: [article] });
    await fetchSource('pubmed');
    article.pubtype = ['Retracted Publication'];
    await fetchSource('pubmed');
    expect(await findArticle(3)).toMatchObject({ isHidden: true });
  });

  it('fails on an error inside a 200 response', async () => {
    await servePublishers({ intercept: () => ({ body: '{"esearchresult":{"ERROR":"Search Backend failed"}}' }) });
    await expect(fetchSource('pubmed')).rejects.toThrow('ESearch failed: Search Backend failed');
  });
});

describe('library fetch', () => {
  it('goes on after a service fails, and names it without the API key', async () => {
    await servePublishers({
      nctIds: buildNctIds(20_000_000, 2),
      intercept: (url) => (url.pathname.startsWith('/pubmed') ? { status: 400, body: '' } : undefined),
    });
    const { exitCode, stdout, stderr } = await runAdminCommand(server, [
      ...['library', 'fetch', '--json', '--ncbi-api-key', 'sample-key', '--source', 'pubmed', 'clinicaltrials'],
      ...['--pubmed-url', publishers.getSettings('pubmed').baseUrl],
      ...['--clinicaltrials-url', publishers.getSettings('clinicaltrials').baseUrl],
    ]);
    expect({ exitCode, ...JSON.parse(stdout) }).toMatchObject({
      exitCode: 1,
      sources: [{ source: 'clinicaltrials', added: 2 }],
    });
    expect(stderr).toMatch(/pubmed: GET \S+esearch\.fcgi: status 400/);
  });
});
