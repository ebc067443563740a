import { addDays } from '@daymark/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listDailySurveys, listSurveyDefinitions, saveRecords } from '../../apps/mobile/src/data';
import { openAccountStore } from '../../apps/mobile/src/data/session/session-storage';
import {
  answerSliders,
  buildSurveyRecord,
  DEFAULT_PROFILE,
  renderApp,
  saveEarly,
  skipQuestions,
  startSurvey,
  submitShortSurvey,
  tapScore,
} from '../../apps/mobile/src/testing';
import { completePermissions, signInWithCode } from './support/joining-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

const MINUTE_MS = 60_000;

/** Launches the app for a new participant who joined this morning, or on a further phone of `options.participant`. */
async function renderJoinedApp(options = {}) {
  const { profile, signedAt = options.now ?? '2027-01-11T08:00:00-05:00' } = options;
  const participant = options.participant ?? (await server.enrollParticipant({ signedAt }));
  return server.renderSignedInApp({ ...options, participant, profile: { ...DEFAULT_PROFILE, ...profile } });
}

function listResponses({ participantId }) {
  const statement =
    'select date, answers, is_conflict from survey_responses where participant_id = $1 order by sequence';
  return server.queryRows(statement, [participantId]);
}

const waitForResponses = (participant, expectedRows) =>
  waitFor(async () => expect(await listResponses(participant)).toMatchObject(expectedRows));

const tapReminder = (app) => app.changeDevice(() => app.platform.notifications.tapReminder());
const setConnected = (app, isConnected) => app.changeDevice(() => app.platform.network.setConnected(isConnected));
const advanceTo = (app, instant) => app.changeDevice(() => app.platform.clock.advanceTo(instant));
const listDeliveryTimes = (app) => app.platform.notifications.deliveries.map(({ date, time }) => `${date} ${time}`);

async function submitFromHome(app, fatigue?) {
  await submitShortSurvey(app, fatigue);
  await app.press('Done');
}

async function expectPendingCount(app, expectedCount) {
  await app.press('More');
  expect(await screen.findByLabelText(`Uploads, ${expectedCount} waiting`)).toBeOnTheScreen();
}

const signIn = (app, { email }) => signInWithCode({ app, server, email });

/** Returns a participant with a profile and `records`, whose own phone is switched off. */
async function createParticipant(records = []) {
  const app = await renderJoinedApp({
    signedAt: '2027-01-01T08:00:00-05:00',
    prepare: (store) => saveRecords(store, records),
  });
  await app.quit();
  return app.participant;
}

describe('the reminder', () => {
  const renderWithPermission = (options = {}) =>
    renderJoinedApp({
      ...options,
      prepare(_store, { notifications }) {
        notifications.permission = 'granted';
      },
    });

  it('check 4: arrives once at 19:00, and a tap opens the survey', async () => {
    const app = await renderWithPermission();

    await advanceTo(app, '2027-01-11T23:00:00-05:00');
    await tapReminder(app);

    expect(listDeliveryTimes(app)).toEqual(['2027-01-11 19:00']);
    expect(screen.getByRole('adjustable', { name: 'Fatigue' })).toBeOnTheScreen();
  });

  it('field report 1: arrives once on each date around the end of daylight saving time', async () => {
    const app = await renderWithPermission({ now: '2027-11-06T09:00:00-04:00' });
    await app.quit();

    await advanceTo(app, '2027-11-08T23:59:00-05:00');

    expect(listDeliveryTimes(app)).toEqual(['2027-11-06 19:00', '2027-11-07 19:00', '2027-11-08 19:00']);
  });

  it('field report 2: arrives once, at 19:00 Pacific, after travel from New York to Los Angeles', async () => {
    const app = await renderWithPermission();

    app.platform.clock.setTimeZone('America/Los_Angeles');
    await app.reopen();
    await app.reopen();
    await advanceTo(app, '2027-01-11T23:00:00-08:00');

    expect(listDeliveryTimes(app)).toEqual(['2027-01-11 19:00']);
  });

  it('field report 4: does not arrive after a sign-out at 18:55', async () => {
    const app = await renderWithPermission({ now: '2027-01-11T18:55:00-05:00' });

    for (const name of ['More', 'Sign out', 'Yes, sign out']) await app.press(name);
    await screen.findByRole('button', { name: 'Join' });
    await app.reopen();
    await app.advanceClock(10 * MINUTE_MS);

    expect(listDeliveryTimes(app)).toEqual([]);
  });

  it('field report 5: a tap while the app is not running opens the survey, once', async () => {
    const app = await renderWithPermission();
    await app.quit();

    await tapReminder(app);
    await app.launch();
    await screen.findByRole('adjustable', { name: 'Fatigue' });
    await app.press('Back');
    await app.reopen();

    expect(screen.getByRole('button', { name: 'Start today’s survey' })).toBeOnTheScreen();
  });

  it('field report 6: a tap after the survey was submitted shows "Done for today"', async () => {
    const app = await renderWithPermission();
    await submitFromHome(app);

    await tapReminder(app);

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
    await waitForResponses(app.participant, [{ date: '2027-01-11' }]);
  });

  it('a tap opens the new survey when yesterday’s answers were left on screen', async () => {
    const app = await renderWithPermission();
    await submitShortSurvey(app);

    await advanceTo(app, '2027-01-12T19:00:00-05:00');
    await app.reopen();
    await tapReminder(app);

    expect(screen.getByText('Question 1 of 13 · Jan 12')).toBeOnTheScreen();
  });
});

describe('the survey', () => {
  it('check 5: shows "Done for today" when it is opened again, and makes no second response', async () => {
    const app = await renderJoinedApp();
    await submitFromHome(app, 6);

    await app.press(/^Done for today/);

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
    await waitForResponses(app.participant, [{ date: '2027-01-11', answers: { fatigue: 6 } }]);
  });

  it('check 6: shows a comparison participant no MS questions, and stores none', async () => {
    const app = await renderJoinedApp({ profile: { hasMs: 'no', diagnosisYear: null, msType: null } });
    await startSurvey(app);

    await skipQuestions(app, 10);
    await app.press('Heat');
    await app.press('Save');

    await waitForResponses(app.participant, [{ answers: { factors: ['heat'] } }]);
    const [{ answers }] = await listResponses(app.participant);
    expect(answers).not.toHaveProperty('medicine');
    expect(answers).not.toHaveProperty('possibleRelapse');
  });

  it('field report 11: opened at 23:58 and saved at 00:02, counts for the date on screen', async () => {
    const app = await renderJoinedApp({ now: '2027-01-11T23:58:00-05:00' });
    await startSurvey(app);
    tapScore(4);

    await app.advanceClock(4 * MINUTE_MS);
    expect(screen.getByText('Question 1 of 13 · Jan 11')).toBeOnTheScreen();
    await saveEarly(app);

    await waitForResponses(app.participant, [{ date: '2027-01-11' }]);
  });

  it('field report 12: keeps 0 and a skipped slider distinct, on screen and on the server', async () => {
    const app = await renderJoinedApp();
    await startSurvey(app);

    await answerSliders(app, [0, null]);
    await saveEarly(app);

    expect(screen.getByLabelText('Fatigue, 0 out of 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brain fog, skipped')).toBeOnTheScreen();
    await waitForResponses(app.participant, [{ answers: { fatigue: 0, brainFog: null } }]);
  });

  it('shows the first response on a second phone that submitted the same date', async () => {
    const participant = await createParticipant();
    const secondPhone = await renderJoinedApp({ participant });
    await setConnected(secondPhone, false);
    await submitFromHome(secondPhone, 9);
    await secondPhone.quit();
    const firstPhone = await renderJoinedApp({ participant });
    await submitFromHome(firstPhone, 2);
    await waitForResponses(participant, [{ answers: { fatigue: 2 } }]);
    await firstPhone.quit();

    await setConnected(secondPhone, true);
    await secondPhone.launch();
    await secondPhone.press(/^Done for today/);

    expect(await screen.findByLabelText('Fatigue, 2 out of 10')).toBeOnTheScreen();
    await waitForResponses(participant, [{ is_conflict: false }, { is_conflict: true }]);
  });

  it('field report 3: stays done when a new version is published on the same day', async () => {
    const app = await renderJoinedApp();
    await submitFromHome(app);
    const store = await openAccountStore(app.platform, app.participant.accountId);

    await server.queryRows(`
      insert into survey_definitions (id, version, study_id, definition, published_at)
      select id, 2, study_id, jsonb_set(definition, '{version}', '2'), now() from survey_definitions where id = 'daily'`);
    await server.queryRows('update content_state set revision = default');
    await app.reopen();
    await waitFor(() => expect(listSurveyDefinitions(store, 'daily')).toHaveLength(2));

    expect(screen.getByRole('button', { name: /^Done for today/ })).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  it('check 11: a survey that was submitted offline reaches the database on reconnecting', async () => {
    const app = await renderJoinedApp();
    await setConnected(app, false);
    await submitFromHome(app);
    await expectPendingCount(app, 1);

    await setConnected(app, true);

    await expectPendingCount(app, 0);
    expect(await listResponses(app.participant)).toHaveLength(1);
  });

  it('field report 7: a double tap on Save and a lost response make one row', async () => {
    const app = await renderJoinedApp();
    app.platform.network.interceptor = async ({ method }, forward) => {
      const response = await forward();
      return method === 'POST' ? Promise.reject(new TypeError('Network request failed')) : response;
    };
    await startSurvey(app);
    tapScore(5);
    await app.press('Finish later');
    const saveButton = screen.getByRole('button', { name: 'Save what I’ve answered' });

    await app.changeDevice(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    await waitForResponses(app.participant, [{}]);
    await app.press('Done');
    await expectPendingCount(app, 1);
    app.platform.network.interceptor = null;
    await app.reopen();

    await expectPendingCount(app, 0);
    expect(await listResponses(app.participant)).toHaveLength(1);
  });

  it('field report 8: a survey that gets 500, then 401, is uploaded after the next sign-in', async () => {
    const app = await renderJoinedApp();
    app.platform.network.interceptor = async () => new Response('', { status: 500 });
    await submitFromHome(app);
    await server.queryRows('delete from sessions where account_id = $1', [app.participant.accountId]);

    app.platform.network.interceptor = null;
    await app.reopen();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(await listResponses(app.participant)).toEqual([]);
    await signIn(app, app.participant);

    await waitForResponses(app.participant, [{ date: '2027-01-11' }]);
  });

  it('field report 9: ten days of entries come back on a new phone', async () => {
    const scores = [10, 9, 8, 7, 6, 5, 4, 3, 2, 1];
    const participant = await createParticipant(
      scores.map((fatigue) => buildSurveyRecord(addDays('2027-01-11', -fatigue), { fatigue })),
    );
    const app = await renderApp(await server.createPhone());

    await signIn(app, participant);
    await completePermissions({ app });

    expect(
      listDailySurveys(await openAccountStore(app.platform, participant.accountId), {}).map(
        (survey) => survey.scores.fatigue,
      ),
    ).toEqual(scores);
    expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
  });

  it('field report 10: a second account neither sees nor uploads the pending survey of the first', async () => {
    const secondParticipant = await createParticipant();
    const app = await renderJoinedApp();
    await setConnected(app, false);
    await submitFromHome(app);
    for (const name of ['More', 'Sign out', 'Yes, sign out', 'Sign out anyway']) await app.press(name);
    await screen.findByRole('button', { name: 'Join' });
    await setConnected(app, true);

    await signIn(app, secondParticipant);
    await completePermissions({ app });

    expect(screen.getByRole('heading', { name: 'Your first survey is ready' })).toBeOnTheScreen();
    await expectPendingCount(app, 0);
    expect([...(await listResponses(app.participant)), ...(await listResponses(secondParticipant))]).toEqual([]);
  });
});
