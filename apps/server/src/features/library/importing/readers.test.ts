import { readCsv } from './csv-reader';
import { readMedlinePlusXml } from './medlineplus-reader';
import { shortenSummary } from './publisher-records';

describe('readCsv', () => {
  it('numbers a row by its first line, after a title row and a cell with line breaks', () => {
    const rows = readCsv('Links\ntitle,url\n"One\ntwo",https://a.example\n\nThree,https://b.example');
    expect(rows.map(({ location }) => location)).toEqual(['line 3', 'line 6']);
  });

  it('keeps a quotation mark inside a cell', () => {
    expect(readCsv('title,url\nThe 1" needle,https://a.example')).toMatchObject([
      { fields: { title: 'The 1" needle' } },
    ]);
  });

  it.each([
    ['a delimiter in an unquoted cell', 'Rest, sleep,https://a.example', 'has 3 cells'],
    [
      'a quotation mark that runs into the next row',
      '"One,https://a.example\n"Two",https://b.example',
      'does not close',
    ],
  ])('rejects %s', (_case, lines, expectedMessage) => {
    expect(readCsv(`title,url\n${lines}`)).toMatchObject([
      { location: 'line 2', problem: { severity: 'rejected', message: expect.stringContaining(expectedMessage) } },
    ]);
  });

  it('warns of a column that it does not know', () => {
    expect(readCsv('title,url,topic')).toMatchObject([{ problem: { message: expect.stringContaining('"topic"') } }]);
  });

  it.each([
    ['name,link\nA,B', 'has the columns PMID and Title'],
    ['title,url,Title', 'the column "Title" occurs twice'],
    ['title,url\nA,B\n"C,D', 'line 3: a cell opens a quotation mark'],
  ])('refuses the file %j', (text, expectedMessage) => {
    expect(() => readCsv(text)).toThrow(expectedMessage);
  });

  it.each(['12345678', '"12,345,678"', '12345678.0'])("builds PubMed's address from the PMID %s", (pmid) => {
    expect(readCsv(`PMID,Title,Authors\n${pmid},A study.,Someone`)).toMatchObject([
      { fields: { title: 'A study', url: 'https://pubmed.ncbi.nlm.nih.gov/12345678/', contentType: 'research' } },
    ]);
  });

  it('rejects a PMID that a spreadsheet has rounded', () => {
    expect(readCsv('PMID,Title\n1.23E+07,A study')).toMatchObject([{ problem: { severity: 'rejected' } }]);
  });

  it.each([
    ['RETRACTED: A study', true],
    ['Retraction Note: A study', true],
    ['Retraction of neurites in culture', false],
  ])('marks "%s" as retracted: %s', (title, isRetracted) => {
    expect(readCsv(`PMID,Title\n1,${title}`)).toMatchObject([{ fields: { isRetracted } }]);
  });

  it("reads ClinicalTrials.gov's export", () => {
    const text = 'NCT Number,Study Title,Brief Summary\nNCT00000001,A trial,"Scans \\[MRI\\] are compared.\n\nMore."';
    expect(readCsv(text)).toMatchObject([
      { fields: { url: 'https://clinicaltrials.gov/study/NCT00000001', summary: 'Scans [MRI] are compared.' } },
    ]);
  });
});

describe('readMedlinePlusXml', () => {
  const rows = readMedlinePlusXml(`<?xml version="1.0" encoding="UTF-8"?>
    <!DOCTYPE health-topics PUBLIC "-//NLM//DTD health-topics //EN" "topics.dtd">
    <health-topics>
      <health-topic title="Tremor" url="https://medlineplus.gov/tremor.html" language="English">
        <full-summary>&lt;h3&gt;What is it?&lt;/h3&gt;&lt;p&gt;It is &lt;a href="x"&gt;shaking&lt;/a&gt;.&lt;/p&gt;</full-summary>
        <site title="Q &amp; A" url="https://example.org/q"><organization>A foundation</organization></site>
        <site
          title="Trials" url="https://example.org/t"><information-category>Clinical Trials</information-category></site>
      </health-topic>
      <health-topic title="Temblor" url="https://medlineplus.gov/spanish/tremor.html" language="Spanish">
        <site title="Preguntas" url="https://example.org/es"/>
      </health-topic>
    </health-topics>`);

  it('gives a topic the text of its first paragraph', () => {
    expect(rows[0]).toMatchObject({ fields: { title: 'Tremor', summary: 'It is shaking.', source: 'MedlinePlus' } });
  });

  it('reads each site link with its line, organization and type', () => {
    expect(rows.slice(1, 3)).toMatchObject([
      { location: 'line 6', fields: { title: 'Q & A', source: 'A foundation', topicContext: 'Tremor' } },
      { location: 'line 7', fields: { title: 'Trials', contentType: 'trial' } },
    ]);
  });

  it('skips a Spanish topic with its links', () => {
    expect(rows.slice(3)).toMatchObject([{ location: 'line 10', problem: { severity: 'skipped' } }]);
  });
});

describe('shortenSummary', () => {
  it('ends after the last sentence that fits', () => {
    expect(shortenSummary(`Short one. Then ${'long '.repeat(60)}.`)).toBe('Short one.');
  });

  it('cuts a long first sentence between words', () => {
    expect(shortenSummary('longer '.repeat(60))).toMatch(/^(longer )+longer…$/);
  });
});
