import { indexEntry, listTopicEntries, RELATED_GUIDE_COUNT, searchEntries } from './entry-search';
import type { LibraryEntry } from './library-entry';
import { interpretQuery } from './query-interpretation';
import { buildSearchLanguage } from './testing/search-language';

function buildEntry(title: string, fields: Partial<LibraryEntry> = {}): LibraryEntry {
  return { title, summary: '', url: 'https://example.org/', source: 'S', contentType: 'guide', topics: [], ...fields };
}

function findTitles(text: string, entries: LibraryEntry[]): string[] {
  return searchEntries(entries.map(indexEntry), interpretQuery(text, buildSearchLanguage())).map(({ title }) => title);
}

describe('searchEntries', () => {
  it('ranks a guide above research that matches better', () => {
    const entries = [
      buildEntry('Fatigue', { contentType: 'research', topics: ['fatigue'] }),
      buildEntry('Pacing', { topics: ['fatigue'] }),
    ];
    expect(findTitles('tired', entries)).toEqual(['Pacing', 'Fatigue']);
  });

  it('needs the words, not only the topic, in research', () => {
    const entries = ['Ocrelizumab', 'Natalizumab'].map((title) =>
      buildEntry(title, { contentType: 'research', topics: ['dmt'] }),
    );
    expect(findTitles('ocrevus', entries)).toEqual(['Ocrelizumab']);
  });

  it('puts a guide on each topic of the query before a second guide on either', () => {
    const entries = [
      buildEntry('Pacing', { topics: ['fatigue'] }),
      buildEntry('Naps', { topics: ['fatigue'] }),
      buildEntry('Low mood', { topics: ['depression'] }),
    ];
    expect(findTitles('tired sad', entries)).toEqual(['Pacing', 'Low mood', 'Naps']);
  });

  it('does not bury a page with every word of a specific query under general guides', () => {
    const guides = Array.from({ length: 30 }, () => buildEntry('Pacing', { topics: ['fatigue'] }));
    const article = buildEntry('Fatigue in pilots', { contentType: 'research' });
    expect(findTitles('fatigue pilots', [...guides, article]).indexOf(article.title)).toBe(RELATED_GUIDE_COUNT);
  });

  it('accepts some of the words when no entry has them all', () => {
    expect(findTitles('garden tools', [buildEntry('Garden design'), buildEntry('Baking')])).toEqual(['Garden design']);
  });

  it('finds nothing for stop words alone', () => {
    expect(findTitles('so', [buildEntry('So it goes')])).toEqual([]);
  });
});

describe('listTopicEntries', () => {
  it('lists the entries whose main topic it is first', () => {
    const entries = [buildEntry('Hug', { topics: ['pain', 'numbness'] }), buildEntry('Numb', { topics: ['numbness'] })];
    expect(listTopicEntries(entries, 'numbness').map(({ title }) => title)).toEqual(['Numb', 'Hug']);
  });
});
