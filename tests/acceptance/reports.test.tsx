import { screen, waitFor } from '@testing-library/react-native';
import { saveRecords } from '../../apps/mobile/src/data';
import { buildSurveyRecord, DEFAULT_PROFILE } from '../../apps/mobile/src/testing';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

const PRIOR_WEEK_DATES = ['2026-12-28', '2026-12-30', '2027-01-03'];
const LAST_WEEK_DATES = ['2027-01-04', '2027-01-07', '2027-01-10'];

const buildSurveys = (dates, fatigue) => dates.map((date) => buildSurveyRecord(date, { fatigue }));

/** Opens Reports on Monday, January 11, for a participant who joined two weeks before. */
async function openReports(surveys) {
  const participant = await server.enrollParticipant({ signedAt: new Date('2026-12-28T14:00:00Z') });
  const app = await server.renderSignedInApp({
    participant,
    profile: DEFAULT_PROFILE,
    prepare: (store) => saveRecords(store, surveys),
  });
  await app.press(/^More/);
  await app.press(/^Reports/);
  return app;
}

function listUploadedReports({ participant }) {
  const statement =
    'select week_start, status, items from weekly_reports where participant_id = $1 order by week_start';
  return server.queryRows(statement, [participant.participantId]);
}

it('check 9: with 2 surveys last week, the report says that there are not enough entries', async () => {
  const app = await openReports(buildSurveys(LAST_WEEK_DATES.slice(1), 7));

  await app.press(/^January 4–10/);

  expect(await screen.findByRole('heading', { name: 'Not enough entries this week' })).toBeOnTheScreen();
});

it('check 10: fatigue with a mean of 7 after 3 is listed as severe, with a library link', async () => {
  const app = await openReports([...buildSurveys(PRIOR_WEEK_DATES, 3), ...buildSurveys(LAST_WEEK_DATES, 7)]);

  await app.press(/^January 4–10/);

  expect(await screen.findByRole('heading', { name: 'Fatigue' })).toBeOnTheScreen();
  expect(screen.getByText('Severe')).toBeOnTheScreen();
  expect(screen.getByText('Average 7.0, up from 3.0 the week before')).toBeOnTheScreen();
  await app.press('Read about fatigue');
  expect(await screen.findByRole('radio', { name: 'Fatigue', checked: true })).toBeOnTheScreen();
});

it('uploads one report for each completed week', async () => {
  const app = await openReports(buildSurveys(LAST_WEEK_DATES, 7));

  await waitFor(async () =>
    expect(await listUploadedReports(app)).toMatchObject([
      { week_start: '2026-12-28', status: 'insufficientData' },
      { week_start: '2027-01-04', status: 'ready', items: [{ symptomKey: 'fatigue', reason: 'severe' }] },
    ]),
  );
});
