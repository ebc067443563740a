import { LIBRARY_CONTENT_TYPES } from '@daymark/domain';
import { importRows, refreshLibraryState } from '../../../apps/server/src/features/library';
import type { Scenario, ScenarioContext } from '../scenario';

const TYPING_PAUSE_MS = 300;

/** Adds samples of the types that the starter set lacks, enough for a second page. */
async function addSampleEntries({ server: { database } }: ScenarioContext): Promise<void> {
  const rows = LIBRARY_CONTENT_TYPES.filter((contentType) => contentType !== 'guide').flatMap((contentType) =>
    Array.from({ length: 12 }, (_value, index) => ({
      location: `sample ${index}`,
      fields: {
        title: `Sample ${contentType} ${index + 1}: fatigue, sleep and physical activity in relapsing-remitting multiple sclerosis`,
        url: `https://example.org/${contentType}/${index}`,
        source: 'Sample source',
        contentType,
      },
    })),
  );
  await importRows(database, rows);
  await refreshLibraryState(database);
}

function searchFor(query: string, expectedText: string | RegExp): (context: ScenarioContext) => Promise<void> {
  return async ({ press, type, advanceClock, waitForText }) => {
    await press('Library');
    await type('Search the library', query);
    await advanceClock(TYPING_PAUSE_MS);
    await waitForText(expectedText);
  };
}

async function openTypeFilter(context: ScenarioContext): Promise<void> {
  await searchFor('fatigue', 'guides first')(context);
  await context.press(/filter by type/);
  await context.waitForText('Type of page');
}

const goOffline = ({ setConnected }: ScenarioContext): Promise<void> => setConnected(false);

const states: Omit<Scenario, 'route' | 'account'>[] = [
  { state: 'sentence', run: searchFor('my legs feel heavy at night', 'in crisis') },
  {
    state: 'topics',
    async run({ press, waitForText }) {
      await press('Library');
      await waitForText(/Search \d+ pages/);
    },
  },
  { state: 'results', prepareServer: addSampleEntries, run: searchFor('fatigue', 'guides first') },
  {
    state: 'topic',
    async run({ press, waitForText }) {
      await press('Library');
      await press('Thinking and memory');
      await waitForText('Memory loss');
    },
  },
  { state: 'corrected', run: searchFor('spasticty', 'Showing results for') },
  { state: 'type filter', prepareServer: addSampleEntries, run: openTypeFilter },
  {
    state: 'research only',
    prepareServer: addSampleEntries,
    async run(context) {
      await openTypeFilter(context);
      await context.press(/^Research \(/);
      await context.waitForText('12 results');
    },
  },
  { state: 'no results', run: searchFor('xylophone', 'No pages found') },
  { state: 'crisis', run: searchFor('i want to die', 'Self-Harm') },
  {
    state: 'loading',
    preparePhone: ({ intercept }) => intercept('/library', 'pending'),
    async run(context) {
      await searchFor('heat', 'Topics')(context);
      await context.page.getByRole('progressbar', { name: 'Searching' }).waitFor();
    },
  },
  { state: 'offline results', preparePhone: goOffline, run: searchFor('heavy legs', 'Offline results') },
  {
    state: 'offline topics',
    preparePhone: goOffline,
    async run({ press, waitForText }) {
      await press('Library');
      await waitForText('You can still search');
    },
  },
  {
    state: 'next page failed',
    prepareServer: addSampleEntries,
    async run(context) {
      await searchFor('fatigue', 'guides first')(context);
      await goOffline(context);
      await context.press('Show more');
      await context.waitForText('couldn’t load more');
      await context.findControl('Show more').scrollIntoViewIfNeeded();
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({ route: 'Library', account: 'new', ...state }));
