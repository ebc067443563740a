import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { LIBRARY_PAGE_SIZE } from '@daymark/contracts';
import { getLibraryTopic, RELATED_GUIDE_COUNT } from '@daymark/domain';
import fc from 'fast-check';
import starterEntries from '../../../../../study-content/library/starter-entries.json';
import vocabulary from '../../../../../study-content/library/vocabulary.json';
import dailySurvey from '../../../../../study-content/surveys/daily/1.json';
import { runAdminCommand, runAdminJson } from '../../testing/test-admin';
import { publishLibraryContent } from './publish-library';
import { buildUrl, startLibraryServer, type LibraryServer } from './testing/library-server';

let server: LibraryServer;
beforeAll(async () => {
  server = await startLibraryServer();
});
afterAll(() => server.stop());

const findTitles = async (parameters: Record<string, string>) =>
  (await server.search(parameters)).entries.map(({ title }) => title);

describe('GET /library', () => {
  it('requires a session', async () => {
    expect((await server.request('GET', '/library?query=pain')).body.error.code).toBe('sessionInvalid');
  });

  it('finds a page by a lay phrase', async () => {
    expect((await server.search({ query: 'my feet are all prickly' })).entries[0]).toEqual({
      title: 'Numbness and tingling in MS',
      summary: expect.stringContaining('pins and needles'),
      url: 'https://mscenter.org/symptoms/numbness-and-tingling/',
      source: 'mscenter.org',
      contentType: 'guide',
      topics: ['numbness'],
    });
  });

  it('finds a medicine by its brand name', async () => {
    expect((await findTitles({ query: 'Tysabri' }))[0]).toBe('Natalizumab Injection');
  });

  it('finds every word that an unfinished word starts', async () => {
    await server.importEntries([
      { title: 'Zorblation', url: buildUrl() },
      { title: 'Zorblaxes', url: buildUrl() },
    ]);
    expect(await findTitles({ query: 'zorbla' })).toEqual(['Zorblaxes', 'Zorblation']);
  });

  it('corrects a typo in a word that an import has just added', async () => {
    await server.search({ query: 'quenzimab' });
    await server.importEntries([{ title: 'Quenzumab', url: buildUrl() }]);
    expect(await server.search({ query: 'quenzimab' })).toMatchObject({
      correctedQuery: 'quenzumab',
      entries: [{ title: 'Quenzumab' }],
    });
  });

  it('leaves a typo alone when the exact spelling is requested', async () => {
    expect(await server.search({ query: 'fatige', spelling: 'exact' })).toMatchObject({
      correctedQuery: null,
      entries: [],
    });
  });

  it('shows a guide on each topic of the query in the first two results', async () => {
    const { entries } = await server.search({ query: 'constipated and dizzy' });
    expect(
      entries
        .slice(0, 2)
        .map(({ topics }) => topics[0])
        .sort(),
    ).toEqual(['bowel', 'dizziness']);
  });

  it('ranks a topic that the study team chose above an assigned one', async () => {
    await server.importEntries([
      { title: 'Nystagmus in marmots', url: buildUrl() },
      { title: 'Nystagmus in wild marmots', url: buildUrl(), topics: ['vision'] },
    ]);
    expect((await findTitles({ query: 'nystagmus marmots' }))[0]).toBe('Nystagmus in wild marmots');
  });

  it('shows an article on the first page when its title is searched for', async () => {
    const title = 'Pain and walking in lighthouse keepers';
    await server.importEntries([{ title, url: buildUrl(), contentType: 'research' }]);
    expect((await findTitles({ query: title })).indexOf(title)).toBe(RELATED_GUIDE_COUNT);
  });

  it('accepts some of the words when no entry has them all', async () => {
    await server.importEntries([{ title: 'Origami', url: buildUrl() }]);
    expect(await findTitles({ query: 'origami volcano' })).toEqual(['Origami']);
  });

  it('lists a topic with its main starter page first', async () => {
    expect((await findTitles({ topic: 'numbness' }))[0]).toBe('Numbness and tingling in MS');
  });

  it('filters by type, and still counts the other types', async () => {
    await server.importEntries(
      ['guide', 'trial'].map((contentType) => ({ title: `Kayak ${contentType}`, url: buildUrl(), contentType })),
    );
    expect(await server.search({ query: 'kayak', contentType: 'trial' })).toMatchObject({
      entries: [{ title: 'Kayak trial' }],
      counts: { guide: 1, trial: 1, research: 0 },
    });
  });

  it('pages through every match once, guides first', async () => {
    const types = ['guide', 'trial', 'research'].flatMap((type) => Array(LIBRARY_PAGE_SIZE - 8).fill(type));
    const entries = types.map((contentType) => ({ title: 'Pelican', url: buildUrl(), contentType }));
    await server.importEntries([...entries].reverse());
    const firstPage = await server.search({ query: 'pelican' });
    const lastPage = await server.search({ query: 'pelican', offset: String(firstPage.nextOffset) });
    const results = [...firstPage.entries, ...lastPage.entries];
    expect(results.map(({ contentType }) => contentType)).toEqual(types);
    expect(new Set(results.map(({ url }) => url)).size).toBe(entries.length);
    expect(lastPage.nextOffset).toBeNull();
  });

  it.each([{}, { contentType: 'research' }, { topic: 'diet' }])(
    'puts 988 first, and once, for a crisis query with the filters %j',
    async (filters) => {
      const { entries } = await server.search({ query: 'I want to end my life', ...(filters as object) });
      expect(entries.findLastIndex(({ url }) => url.includes('988lifeline'))).toBe(0);
    },
  );

  it.each(["'; drop table library_entries; --", 'a & (b | !c):* \\', '\0', '%_', '中文 😀', 'x'.repeat(5000), 'the'])(
    'answers the query number %#',
    async (query) => {
      expect((await server.search({ query })).entries).toEqual(expect.any(Array));
    },
  );

  it('answers any text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (query) => {
        expect((await server.search({ query })).entries).toEqual(expect.any(Array));
      }),
      { numRuns: 30 },
    ));

  it('keeps the query out of the log', async () => {
    await server.search({ query: 'embarrassing' });
    expect(server.logLines.join()).toContain('/library');
    expect(server.logLines.join()).not.toContain('embarrassing');
  });
});

describe('library hide', () => {
  async function addHiddenEntry(title: string) {
    const entry = { title, url: buildUrl() };
    await server.importEntries([entry]);
    await runAdminJson(server, ['library', 'hide', `${entry.url}/#top`]);
    return entry;
  }

  it('keeps an entry out of search after it is imported again', async () => {
    const entry = await addHiddenEntry('Walrus');
    await server.importEntries([{ ...entry, summary: 'Changed.' }]);
    expect(await findTitles({ query: 'walrus' })).toEqual([]);
  });

  it('leaves the entry out of the count, and names it to phones', async () => {
    const { entryCount } = await server.get('/library/catalog');
    const { url } = await addHiddenEntry('Narwhal');
    expect(await server.get('/library/catalog')).toMatchObject({
      entryCount,
      hiddenUrls: expect.arrayContaining([url]),
    });
  });

  it('is undone by unhide', async () => {
    await runAdminJson(server, ['library', 'unhide', (await addHiddenEntry('Manatee')).url]);
    expect(await findTitles({ query: 'manatee' })).toEqual(['Manatee']);
  });

  it('refuses an address that is not in the library', async () => {
    expect(await runAdminCommand(server, ['library', 'hide', 'https://example.org/absent'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('must be the address of a library entry'),
    });
  });
});

describe('the starter set', () => {
  const coveredTopics = new Set(starterEntries.flatMap(({ topics }) => topics));

  it('covers every topic of the vocabulary', () => {
    expect([...coveredTopics].sort()).toEqual(vocabulary.topics.map(({ id }) => id).sort());
  });

  it('has a specific topic for every symptom of the daily survey', () => {
    const topics = dailySurvey.items.flatMap(({ symptomKey }) => (symptomKey ? [getLibraryTopic(symptomKey)] : []));
    expect(topics.filter((topic) => topic !== 'about-ms' && coveredTopics.has(topic))).toHaveLength(10);
  });

  it('is not changed by an import', async () => {
    const [entry] = starterEntries;
    await server.importEntries([{ ...entry, title: 'Replaced' }]);
    expect(await server.findEntry(entry!.url)).toMatchObject({ title: entry!.title });
  });
});

describe('publishing the library', () => {
  /** Publishes the repository's content with one file replaced, and rolls the change back. */
  async function previewChanges(fileName: string, content: unknown) {
    await cp('study-content/library', join(server.directory, 'library'), { recursive: true });
    await server.writeSample(`library/${fileName}`, JSON.stringify(content));
    const transaction = await server.database.startTransaction().execute();
    return publishLibraryContent(transaction, server.directory).finally(() => transaction.rollback().execute());
  }

  it('changes nothing when it is repeated', async () => {
    expect(await previewChanges('vocabulary.json', vocabulary)).toEqual([]);
  });

  it('reports an edited vocabulary', async () => {
    expect(await previewChanges('vocabulary.json', { ...vocabulary, stopWords: 'the' })).toEqual([
      { kind: 'search vocabulary', name: 'library', action: 'update' },
    ]);
  });

  it('reports a removed starter entry, and not those that move up', async () => {
    expect(await previewChanges('starter-entries.json', starterEntries.slice(1))).toEqual([
      { kind: 'starter entry', name: starterEntries[0]!.title, action: 'remove' },
    ]);
  });

  it.each([
    [{ url: 'http://example.org/' }, 'starter-entries.json: [0].url: must be an https address'],
    [{ topics: ['fatige'] }, 'starter-entries.json: [0].topics: "fatige" is not in the vocabulary'],
  ])('refuses a starter entry with %j', async (fields, expectedMessage) => {
    await expect(previewChanges('starter-entries.json', [{ ...starterEntries[0], ...fields }])).rejects.toThrow(
      expectedMessage,
    );
  });
});
