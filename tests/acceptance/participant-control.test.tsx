import { MS_PER_DAY } from '@daymark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSurveyRecord, type RenderedApp } from '../../apps/mobile/src/testing';
import { saveRecord, type NewRecord } from '../../apps/mobile/src/data';
import { submitShortSurvey } from '../../apps/mobile/src/testing/survey-steps';
import heatConsent from '../../study-content/consents/heat/1.json';
import mainConsent from '../../study-content/consents/main/1.json';
import {
  completeConsent,
  completePermissions,
  findHeading,
  openConsent,
  readCode,
  signInWithCode,
  signUpWithCode,
  startJourney,
  waitForHome,
} from './support/joining-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

const NEW_PASSWORD = 'four ordinary words together';

let server: StudyServer;
type SignedInApp = Awaited<ReturnType<StudyServer['renderSignedInApp']>>;

function startServerForSuite() {
  beforeAll(async () => {
    server = await startStudyServer();
  });
  afterAll(() => server.stop());
}

const queryOwnRows = ({ participant }: SignedInApp, statement: string) =>
  server.queryRows(statement, [participant.participantId]);
const listSurveys = (app: SignedInApp) =>
  queryOwnRows(app, 'select consent_version from survey_responses where participant_id = $1');
const listOpenConsents = (app: SignedInApp) =>
  queryOwnRows(
    app,
    'select study_id from consents where participant_id = $1 and withdrawn_at is null order by study_id',
  );

const waitForWelcome = () => screen.findByRole('button', { name: 'Join' });
const setConnected = (app: RenderedApp, isConnected: boolean) =>
  app.changeDevice(() => app.platform.network.setConnected(isConnected));

function waitForWithdrawal(app: SignedInApp) {
  return waitFor(async () =>
    expect(await queryOwnRows(app, 'select status from participants where id = $1')).toEqual([{ status: 'withdrawn' }]),
  );
}

async function openMoreRow(app: RenderedApp, name: string | RegExp) {
  await app.press('More');
  await app.press(name);
}

async function withdrawFromStudy(app: RenderedApp, ...choices: string[]) {
  await openMoreRow(app, 'Withdraw from study');
  for (const name of [...choices, 'Withdraw', 'Yes, withdraw']) await app.press(name);
  await waitForWelcome();
}

async function renderAppWithPendingSurvey() {
  const app = await server.renderSignedInApp();
  await setConnected(app, false);
  await submitShortSurvey(app);
  await app.press('Done');
  return app;
}

async function enterEmailedCode(app: SignedInApp, email = app.participant.email) {
  await screen.findByLabelText('6-digit code');
  await app.type('6-digit code', await readCode({ app, server, email }));
}

async function confirmDeletion(app: SignedInApp) {
  await app.press('Email me a code');
  await enterEmailedCode(app);
  await app.press('Delete my account');
  await app.press('Yes, delete it');
}

describe('withdrawal', () => {
  startServerForSuite();

  test('check 12: the status becomes withdrawn and the app returns to Welcome', async () => {
    const app = await server.renderSignedInApp();

    await withdrawFromStudy(app);

    await waitForWithdrawal(app);
    expect(await listOpenConsents(app)).toEqual([]);
  });

  test('check 12 and field report 4: no reminder follows a withdrawal at 18:55', async () => {
    const app = await server.renderSignedInApp({
      now: '2027-01-11T18:55:00-05:00',
      prepare: (_store, platform) => void (platform.notifications.permission = 'granted'),
    });
    await waitFor(() => expect(app.platform.notifications.scheduledReminder).not.toBeNull());

    await withdrawFromStudy(app);
    await app.advanceClock(MS_PER_DAY);

    expect(app.platform.notifications.deliveries).toEqual([]);
  });

  test('the account’s database, key and token leave the phone', async () => {
    const app = await server.renderSignedInApp();

    await withdrawFromStudy(app);

    const storedNames = [...app.platform.databaseFiles.listNames(), ...app.platform.secureStore.values.keys()];
    expect(storedNames.filter((name) => /account|session/.test(name))).toEqual([]);
  });

  test('field report 18: a withdrawal in airplane mode reaches the server after a restart, with the chosen entries', async () => {
    const app = await renderAppWithPendingSurvey();
    await withdrawFromStudy(app, 'Send them to the study');
    await app.quit();
    await app.launch();

    await setConnected(app, true);

    await waitForWithdrawal(app);
    expect(await listSurveys(app)).toHaveLength(1);
  });

  test('entries that the participant chose to delete are never sent', async () => {
    const app = await renderAppWithPendingSurvey();
    await withdrawFromStudy(app, 'Delete them');

    await setConnected(app, true);

    await waitForWithdrawal(app);
    expect(await listSurveys(app)).toEqual([]);
  });

  test('another phone is cleared when it next opens', async () => {
    const otherPhone = await server.renderSignedInApp();
    await otherPhone.quit();
    const app = await server.renderSignedInApp({ participant: otherPhone.participant });
    await withdrawFromStudy(app);
    await waitForWithdrawal(app);
    await app.quit();

    await otherPhone.launch();

    await waitForWelcome();
    expect(otherPhone.platform.databaseFiles.listNames()).toEqual(['enrollment', 'withdrawals']);
  });

  test('someone who has withdrawn deletes the account without joining again', async () => {
    const app = await server.renderSignedInApp();
    const { email } = app.participant;
    await withdrawFromStudy(app);
    await waitForWithdrawal(app);
    await screen.findByText('You have left the study');
    await signInWithCode({ app, server, email });

    await app.press('Delete account');
    await confirmDeletion(app);

    await waitForWelcome();
    expect(await server.queryRows('select id from accounts where email = $1', [email])).toEqual([]);
  });

  test('field report 19: joining again with the same address gives a new consent and a working account', async () => {
    const app = await server.renderSignedInApp();
    await withdrawFromStudy(app);
    await waitForWithdrawal(app);
    await app.quit();
    server.clock.set('2027-01-11T16:00:00.000Z');
    const journey = await startJourney(server, { email: app.participant.email, now: '2027-01-11T16:00:00.000Z' });

    await openConsent(journey);
    await completeConsent(journey.app);
    await signUpWithCode(journey);
    await completePermissions(journey);
    await submitShortSurvey(journey.app);

    await waitFor(async () => expect(await listSurveys(app)).toHaveLength(1));
    expect(await listOpenConsents(app)).toEqual([{ study_id: 'main' }]);
  });
});

describe('sub-studies, sharing and the account', () => {
  startServerForSuite();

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

  test('outside sharing is on only once the server has it', async () => {
    const app = await server.renderSignedInApp();
    await openMoreRow(app, 'Data sharing');

    await app.press(/Outside researchers/);

    await screen.findByRole('switch', { name: /Outside researchers/, checked: true });
    expect(
      await queryOwnRows(app, 'select key, is_enabled from sharing_preferences where participant_id = $1'),
    ).toEqual([{ key: 'externalResearchers', is_enabled: true }]);
  });

  test('a password set with an emailed code signs in', async () => {
    const app = await server.renderSignedInApp();
    await openMoreRow(app, 'Email and password');
    await app.press(/^Set a password/);
    await app.type('New password', NEW_PASSWORD);
    await app.press('Email me a code');
    await enterEmailedCode(app);

    await app.press('Save password');

    await screen.findByRole('button', { name: /^Change password/ });
    const login = await server.request('POST', '/auth/login', {
      body: { email: app.participant.email, password: NEW_PASSWORD },
    });
    expect(login.body.accountId).toBe(app.participant.accountId);
  });

  test('a new address applies once its code is entered', async () => {
    const app = await server.renderSignedInApp();
    const newEmail = server.buildEmail();
    await openMoreRow(app, 'Email and password');
    await app.press(/^Change email address/);
    await app.type('New email address', newEmail);
    await app.press('Email me a code');
    await enterEmailedCode(app);
    await app.press('Continue');
    await findHeading('Check your new inbox');

    await enterEmailedCode(app, newEmail);
    await app.press('Change address');

    expect(await screen.findByRole('button', { name: `Change email address, ${newEmail}` })).toBeOnTheScreen();
  });

  test('a wrong code neither deletes the account nor signs out', async () => {
    const app = await server.renderSignedInApp();
    await openMoreRow(app, 'Delete account');
    await app.press('Email me a code');
    await screen.findByLabelText('6-digit code');
    const code = await readCode({ app, server, email: app.participant.email });
    await app.type('6-digit code', String((Number(code) + 1) % 1_000_000).padStart(6, '0'));

    await app.press('Delete my account');
    await app.press('Yes, delete it');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
    expect(await listOpenConsents(app)).toHaveLength(1);
  });

  test('deleting the account removes the address and keeps the coded data', async () => {
    const app = await server.renderSignedInApp({
      prepare: (store) => void saveRecord(store, buildSurveyRecord('2027-01-11')),
    });
    await openMoreRow(app, 'Delete account');

    await confirmDeletion(app);

    await waitForWelcome();
    expect(await server.queryRows('select id from accounts where email = $1', [app.participant.email])).toEqual([]);
    expect(await listSurveys(app)).toHaveLength(1);
  });

  async function openDeletionWithFailingUpload(record: NewRecord) {
    const app = await server.renderSignedInApp({
      prepare(store, { network }) {
        network.interceptor = async ({ method, path }, forward) =>
          method === 'POST' && path === '/sync' ? new Response('Bad Gateway', { status: 502 }) : forward();
        saveRecord(store, record);
      },
    });
    await openMoreRow(app, 'Delete account');
    return app;
  }

  test('a survey that cannot be uploaded does not prevent the deletion', async () => {
    const app = await openDeletionWithFailingUpload(buildSurveyRecord('2027-01-11'));

    await confirmDeletion(app);

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('the deletion waits for a refusal to share that cannot be uploaded', async () => {
    const payload = { key: 'externalResearchers', isEnabled: false, date: '2027-01-11' } as const;
    const app = await openDeletionWithFailingUpload({ type: 'sharingPreference', payload });

    await confirmDeletion(app);

    await screen.findByText(/can’t reach the study/);
    expect(await listOpenConsents(app)).toHaveLength(1);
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
    const app = await renderAppWithPendingSurvey();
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
