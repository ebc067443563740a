import { screen, waitFor } from '@testing-library/react-native';
import { TYPING_PAUSE_MS } from '../../apps/mobile/src/features/library/use-online-search';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

async function openLibrary() {
  const app = await server.renderSignedInApp();
  await app.press('Library');
  return app;
}

it('shows the number of entries that the server holds', async () => {
  await openLibrary();
  const [{ count }] = await server.queryRows('select count(*) from library_entries');
  expect(await screen.findByText(new RegExp(`^Search ${count} pages`))).toBeOnTheScreen();
});

it('corrects a typo and opens the first result', async () => {
  const app = await openLibrary();
  await app.type('Search the library', 'fatige & naps?');
  await app.advanceClock(TYPING_PAUSE_MS);
  await screen.findByText('Showing results for fatigue naps');
  await app.press(/^Fatigue in MS, Patient guide/);
  expect(app.platform.links.openedUrls).toEqual(['https://mymsaa.org/ms-information/symptoms/fatigue/']);
  expect(screen.queryByText('Offline results')).toBeNull();
});

it('loads the last page of a long list', async () => {
  const app = await openLibrary();
  await app.type('Search the library', 'side effects');
  await app.advanceClock(TYPING_PAUSE_MS);
  await app.press('Show more');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Show more' })).not.toBeOnTheScreen());
  expect(app.platform.network.requests.filter((request) => request === 'GET /library')).toHaveLength(2);
});
