import type { LibrarySearchResponse } from '@daymark/contracts';
import type { LibraryEntry } from '@daymark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import vocabulary from '../../../../../study-content/library/vocabulary.json';
import type { RequestInterceptor } from '../../platform/fakes/network';
import { renderParticipantApp } from '../../testing';
import { STARTER_ENTRIES } from './saved-library';
import { SLOW_RESPONSE_MS, TYPING_PAUSE_MS } from './use-online-search';

const SEARCH_FIELD = 'Search the library';

function buildEntry(title: string): LibraryEntry {
  const url = `https://example.org/${encodeURIComponent(title)}`;
  return { title, summary: '', url, source: 'PubMed', contentType: 'research', topics: [] };
}

function buildPage(entries: LibraryEntry[], fields: Partial<LibrarySearchResponse> = {}): LibrarySearchResponse {
  const counts = { guide: 0, trial: 0, research: entries.length };
  return { entries, counts, correctedQuery: null, isCrisis: false, nextOffset: null, ...fields };
}

/** Answers each path with its bodies in turn. Any other request fails as it does offline. */
function answerWith(bodiesByPath: Record<string, unknown[]>): RequestInterceptor {
  return async ({ path }, forward) => {
    const body = bodiesByPath[path]?.shift();
    return body === undefined ? forward() : new Response(JSON.stringify(body));
  };
}

const neverAnswer: RequestInterceptor = ({ path }, forward) =>
  path === '/library' ? new Promise(() => {}) : forward();

async function openLibrary(interceptor: RequestInterceptor | null = null) {
  const app = await renderParticipantApp({
    prepare(_store, platform) {
      platform.network.interceptor = interceptor;
    },
  });
  await app.press('Library');
  async function searchFor(text: string) {
    await app.type(SEARCH_FIELD, text);
    await app.advanceClock(TYPING_PAUSE_MS);
  }
  return { ...app, searchFor };
}

describe('offline', () => {
  it('searches the starter set in lay words, and says so', async () => {
    const app = await openLibrary();
    await app.searchFor('tysabri');
    expect(await screen.findByText('Offline results')).toBeOnTheScreen();
    expect(screen.getAllByRole('link')[0]).toHaveAccessibleName(/^Natalizumab Injection, Patient guide/);
  });

  it('opens a page of a topic in the in-app browser', async () => {
    const app = await openLibrary();
    await app.press('Vitamin D');
    await app.press(/^Vitamin D Deficiency/);
    expect(app.platform.links.openedUrls).toEqual(['https://medlineplus.gov/vitaminddeficiency.html']);
  });

  it('can undo a spelling correction', async () => {
    const app = await openLibrary();
    await app.searchFor('spasticty');
    await screen.findByText('Showing results for spasticity');
    await app.press('Search for “spasticty” instead');
    expect(await screen.findByText('No pages found')).toBeOnTheScreen();
  });

  it('searches every topic when text is typed over a topic', async () => {
    const app = await openLibrary();
    await app.press('Fatigue');
    await app.searchFor('kegel');
    expect(await screen.findByRole('link', { name: /^Kegel exercises/ })).toBeOnTheScreen();
  });

  it('offers to lift a type filter that leaves nothing', async () => {
    const app = await openLibrary();
    await app.press('Weakness');
    await app.press('All types, filter by type');
    await app.press(/^Clinical trials \(0\)/);
    await app.press('Show all types');
    expect(await screen.findByRole('link', { name: /^Paralysis/ })).toBeOnTheScreen();
  });

  it('finds an earlier result after a restart', async () => {
    const app = await openLibrary(answerWith({ '/library': [buildPage([buildEntry('Marmot study')])] }));
    await app.searchFor('rodents');
    await screen.findByRole('link', { name: /^Marmot study/ });
    await app.quit();
    await app.launch();
    await app.press('Library');
    await app.searchFor('marmot');
    expect(await screen.findByRole('link', { name: /^Marmot study/ })).toBeOnTheScreen();
  });

  it('leaves out a starter page that the study team has hidden', async () => {
    const hiddenUrls = STARTER_ENTRIES.filter(({ title }) => title === 'Vitamin D Deficiency').map(({ url }) => url);
    const app = await openLibrary(answerWith({ '/library/catalog': [{ entryCount: 1, vocabulary, hiddenUrls }] }));
    await app.press('Vitamin D');
    await screen.findByText('2 results');
    expect(screen.queryByRole('link', { name: /^Vitamin D Deficiency/ })).toBeNull();
  });

  it('searches the server again when the connection returns', async () => {
    const app = await openLibrary();
    await app.searchFor('heat');
    await screen.findByText('Offline results');
    app.platform.network.interceptor = answerWith({ '/library': [buildPage([buildEntry('Heat study')])] });
    await app.changeDevice(() => app.platform.network.setConnected(true));
    await screen.findByRole('link', { name: /^Heat study/ });
    expect(screen.queryByText('Offline results')).toBeNull();
  });
});

describe('online', () => {
  it('sends one request for text that is typed without a pause', async () => {
    const app = await openLibrary(neverAnswer);
    await app.type(SEARCH_FIELD, 'fat');
    await app.searchFor('fatigue');
    expect(app.platform.network.requests.filter((request) => request === 'GET /library')).toHaveLength(1);
  });

  it('shows saved pages while the server is slow', async () => {
    const app = await openLibrary(neverAnswer);
    await app.searchFor('heat');
    await app.advanceClock(SLOW_RESPONSE_MS);
    expect(await screen.findByText('Offline results')).toBeOnTheScreen();
  });

  it('keeps the results when the next page fails', async () => {
    const app = await openLibrary(answerWith({ '/library': [buildPage([buildEntry('First')], { nextOffset: 20 })] }));
    await app.searchFor('heat');
    await app.press('Show more');
    await screen.findByText(/We couldn’t load more/);
    expect(screen.getByRole('link', { name: /^First/ })).toBeOnTheScreen();
  });

  it('shows results when the disk is too full to save them', async () => {
    const app = await openLibrary(answerWith({ '/library': [buildPage([buildEntry('First')])] }));
    app.platform.databaseFiles.isDiskFull = true;
    await app.searchFor('heat');
    expect(await screen.findByRole('link', { name: /^First/ })).toBeOnTheScreen();
  });
});

describe('a query about suicide', () => {
  it('offers 988 before the server answers', async () => {
    const app = await openLibrary(neverAnswer);
    await app.type(SEARCH_FIELD, 'i want to die');
    await app.press('Call 988');
    expect(app.platform.links.openedUrls).toEqual(['tel:988']);
  });

  it('gives the number for a sentence that no pattern matches', async () => {
    const app = await openLibrary();
    await app.searchFor('i wrote a note for my family');
    expect(screen.getByText(/If you’re in crisis, call or text 988/)).toBeOnTheScreen();
  });

  it('gives the number when the phone cannot send a text', async () => {
    const app = await openLibrary();
    app.platform.links.openExternal = () => Promise.reject(new Error('No app handles sms:'));
    await app.searchFor('self harm');
    await app.press('Text 988');
    await waitFor(() => expect(screen.getByText(/988 from any phone/)).toBeOnTheScreen());
  });
});
