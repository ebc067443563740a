import { screen, waitFor } from '@testing-library/react-native';
import { submitShortSurvey } from '../../apps/mobile/src/testing/survey-steps';
import heatConsent from '../../study-content/consents/heat/1.json';
import mainConsent from '../../study-content/consents/main/1.json';
import { completeConsent, findHeading, waitForHome } from './support/joining-steps';
import {
  listOpenConsents,
  listSurveys,
  openMoreRow,
  queryOwnRows,
  renderAppWithPendingSurvey,
  setConnected,
} from './support/participant-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;

describe('sub-studies', () => {
  beforeAll(async () => {
    server = await startStudyServer();
  });
  afterAll(() => server.stop());

  async function joinHeatStudy() {
    const app = await server.renderSignedInApp();
    await openMoreRow(app, 'Sub-studies');
    await app.press('Read and join Heat and symptoms');
    await completeConsent(app, heatConsent);
    await screen.findByRole('button', { name: 'Leave Heat and symptoms' });
    return app;
  }

  test('joining a sub-study mails its own signed consent', async () => {
    const app = await joinHeatStudy();

    await server.runJobs();

    expect(server.inbox.listMessages(app.participant.email)).toMatchObject([
      { attachments: [{ contentType: 'application/pdf' }] },
    ]);
  });

  test('a joined sub-study’s survey is answered from its card on Home', async () => {
    const app = await joinHeatStudy();
    await app.press('Back');
    await app.press('Home');

    for (const name of [/Sub-study you joined/, '1 or 2 days', 'Finish later', 'Save what I’ve answered'])
      await app.press(name);

    const statement = 'select survey_id from survey_responses where participant_id = $1';
    await waitFor(async () => expect(await queryOwnRows(app, statement)).toEqual([{ survey_id: 'heat' }]));
  });

  test('leaving a sub-study ends only its consent', async () => {
    const app = await joinHeatStudy();

    await app.press('Leave Heat and symptoms');
    await app.press('Yes, leave');

    await screen.findByRole('button', { name: 'Read and join Heat and symptoms' });
    expect(await listOpenConsents(app)).toEqual([{ study_id: 'main' }]);
  });

  test('a signed consent is shared as its PDF', async () => {
    const app = await joinHeatStudy();
    await server.runJobs();

    for (const name of ['Back', 'Signed consents', /^Heat and symptoms/, 'Share signed PDF']) await app.press(name);

    await waitFor(() => expect(app.platform.files.sharedFiles).toHaveLength(1));
    expect(Buffer.from(app.platform.files.sharedFiles[0].content).toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test('a published announcement is marked as unread on Home', async () => {
    await server.renderSignedInApp();

    expect(await screen.findByRole('button', { name: 'Announcements, 1 unread' })).toBeOnTheScreen();
  });
});

describe('an amended consent', () => {
  beforeEach(async () => {
    server = await startStudyServer();
  });
  afterEach(() => server.stop());

  const publishAmendment = () =>
    server.publishContent({
      'consents/main/2.json': {
        ...mainConsent,
        version: '2',
        requiresReconsent: true,
        changeSummary: 'We added a task.',
      },
    });

  test('an entry made before the phone learned of it is accepted under the earlier version', async () => {
    const app = await renderAppWithPendingSurvey(server);
    await publishAmendment();

    await setConnected(app, true);

    await waitFor(async () => expect(await listSurveys(app)).toEqual([{ consent_version: '1' }]));
  });

  test('it pauses the survey', async () => {
    const app = await server.renderSignedInApp();
    await publishAmendment();

    await app.reopen();

    await findHeading('The study’s consent has changed');
    expect(screen.queryByRole('button', { name: 'Start today’s survey' })).toBeNull();
  });

  test('entries carry the new version once it is signed', async () => {
    const app = await server.renderSignedInApp();
    await publishAmendment();
    await app.reopen();
    await app.press('Read what changed');
    await completeConsent(app);
    await waitForHome();

    await submitShortSurvey(app);

    await waitFor(async () => expect(await listSurveys(app)).toEqual([{ consent_version: '2' }]));
  });
});
