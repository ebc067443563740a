import { buildUrl, startLibraryServer, type LibraryServer } from '../testing/library-server';

let server: LibraryServer;
beforeAll(async () => {
  server = await startLibraryServer();
});
afterAll(() => server.stop());

describe('library import', () => {
  it('stores every field', async () => {
    const entry = {
      title: 'Pacing',
      summary: 'How to plan a day.',
      url: buildUrl(),
      source: 'A clinic',
      contentType: 'trial',
      topics: ['fatigue', 'work'],
    };
    expect((await server.importEntries([entry])).report.entries).toMatchObject({ added: 1, rejected: 0 });
    expect(await server.findEntry(entry.url)).toMatchObject(entry);
  });

  it.each([
    ['https://example.org/a/', 'http://example.org/a'],
    ['https://example.org/b?x=1&y=2', 'https://WWW.example.org/b?y=2&utm_source=mail&x=1#top'],
    ['https://medlineplus.gov/sample.html', 'https://www.nlm.nih.gov/medlineplus/sample.html'],
  ])('updates %s from a row for %s', async (url, otherSpelling) => {
    await server.importEntries([{ title: 'Old', url }]);
    const { report } = await server.importEntries([{ title: 'New', url: otherSpelling }]);
    expect(report.entries).toMatchObject({ added: 0, updated: 1 });
    expect(await server.findEntry(url)).toMatchObject({ title: 'New' });
  });

  it('changes nothing when a file with a repeated address is imported again', async () => {
    const url = buildUrl();
    const entries = ['First', 'Second'].map((title) => ({ title, url }));
    await server.importEntries(entries);
    expect((await server.importEntries(entries)).report.entries).toMatchObject({
      updated: 0,
      unchanged: 1,
      repeated: 1,
    });
  });

  it('keeps what a later row leaves empty', async () => {
    const entry = { title: 'T', url: buildUrl(), summary: 'S.', source: 'A', contentType: 'trial', topics: ['work'] };
    await server.importEntries([entry]);
    await server.importEntries([{ title: 'T', url: entry.url }]);
    expect(await server.findEntry(entry.url)).toMatchObject(entry);
  });

  it('assigns topics from the vocabulary where the row has none', async () => {
    const entry = { title: 'Ocrelizumab and fatigue in multiple sclerosis', url: buildUrl(), contentType: 'research' };
    await server.importEntries([entry]);
    expect((await server.findEntry(entry.url))?.topics).toEqual(['dmt', 'fatigue', 'research']);
  });

  it("accepts a topic's label for its id", async () => {
    const entry = { title: 'T', url: buildUrl(), topics: ['Thinking and memory'] };
    await server.importEntries([entry]);
    expect((await server.findEntry(entry.url))?.topics).toEqual(['cognition']);
  });

  it('removes characters that cannot be stored or shown', async () => {
    const entry = { title: 'A\0B \u001b[32mgreen\ud800\n title', url: buildUrl() };
    await server.importEntries([entry]);
    expect((await server.findEntry(entry.url))?.title).toBe('AB green title');
  });

  it('stores a government page under https', async () => {
    await server.importEntries([{ title: 'T', url: 'http://www.example.gov/page' }]);
    expect(await server.findEntry('https://www.example.gov/page')).toBeDefined();
  });

  it('skips an http page on a host that is not known to serve https', async () => {
    const { report } = await server.importEntries([{ title: 'T', url: 'http://plain.example/page' }]);
    expect(report).toMatchObject({ entries: { added: 0 }, problems: [{ location: 'line 1', severity: 'skipped' }] });
  });

  it('imports the good rows, reports each bad row by line, and fails', async () => {
    const lines = [
      JSON.stringify({ title: 'Good', url: buildUrl() }),
      '',
      '{"title":',
      JSON.stringify({ title: 'T', url: 'javascript:alert(1)' }),
      JSON.stringify({ url: buildUrl() }),
      JSON.stringify({ title: 'T', url: buildUrl(), contentType: 'video' }),
    ];
    const { exitCode, report } = await server.importFile('mixed.jsonl', lines.join('\n'));
    expect({ exitCode, ...report }).toMatchObject({
      exitCode: 1,
      entries: { added: 1, rejected: 4 },
      problems: [
        { location: 'line 3', message: expect.stringContaining('not valid JSON') },
        { location: 'line 4', message: expect.stringContaining('url must be') },
        { location: 'line 5', message: 'title must not be empty' },
        { location: 'line 6', message: 'contentType must be one of guide, trial, research; received "video"' },
      ],
    });
  });

  it('only counts with --dry-run', async () => {
    const entry = { title: 'T', url: buildUrl() };
    expect((await server.importEntries([entry], ['--dry-run'])).report.entries).toMatchObject({ added: 1 });
    expect(await server.findEntry(entry.url)).toBeUndefined();
  });

  it('shows progress', async () => {
    expect((await server.importEntries([{ title: 'T', url: buildUrl() }])).stderr).toContain('Checking rows: 1');
  });

  it.each([
    ['legacy.csv', Buffer.from('title,url\ncaf\xe9,https://example.org/', 'latin1'), 'is not UTF-8'],
    ['links.xlsx', 'PK', 'must end in one of'],
    ['array.jsonl', '[{"title":"T"}]', 'is a JSON array'],
    ['empty.csv', 'title,url\n', 'has no entries'],
    ['other.xml', '<feed/>', 'holds no <health-topic>'],
    ['cut.xml', '<health-topics>\n<health-topic>', 'line 2: invalid XML'],
  ])('names the cause for %s', async (fileName, content, expectedCause) => {
    expect(await server.importFile(fileName, content)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(`${fileName}: .*${expectedCause}`),
    });
  });

  it('reads a CSV as a spreadsheet saves it', async () => {
    const url = buildUrl();
    const lines = [
      '\ufeffOur links;;;',
      ';;;',
      'Title;URL;Content Type;TOPICS',
      ';;;',
      `Rest, and more;${url};Guide;"sleep; fatigue"`,
    ];
    await server.importFile('saved.csv', lines.join('\r\n'));
    expect(await server.findEntry(url)).toMatchObject({ title: 'Rest, and more', topics: ['sleep', 'fatigue'] });
  });
});
