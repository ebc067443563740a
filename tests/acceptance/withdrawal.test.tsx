import { MS_PER_DAY } from '@daymark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { type RenderedApp } from '../../apps/mobile/src/testing';
import { submitShortSurvey } from '../../apps/mobile/src/testing/survey-steps';
import {
  completeConsent,
  completePermissions,
  openConsent,
  signInWithCode,
  signUpWithCode,
  startJourney,
} from './support/joining-steps';
import {
  confirmDeletion,
  listOpenConsents,
  listSurveys,
  openMoreRow,
  queryOwnRows,
  renderAppWithPendingSurvey,
  setConnected,
  waitForWelcome,
  type SignedInApp,
} from './support/participant-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;

function waitForWithdrawal(app: SignedInApp) {
  return waitFor(async () =>
    expect(await queryOwnRows(app, 'select status from participants where id = $1')).toEqual([{ status: 'withdrawn' }]),
  );
}

async function withdrawFromStudy(app: RenderedApp, ...choices: string[]) {
  await openMoreRow(app, 'Withdraw from study');
  for (const name of [...choices, 'Withdraw', 'Yes, withdraw']) await app.press(name);
  await waitForWelcome();
}

describe('withdrawal', () => {
  beforeAll(async () => {
    server = await startStudyServer();
  });
  afterAll(() => server.stop());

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
    const app = await renderAppWithPendingSurvey(server);
    await withdrawFromStudy(app, 'Send them to the study');
    await app.quit();
    await app.launch();

    await setConnected(app, true);

    await waitForWithdrawal(app);
    expect(await listSurveys(app)).toHaveLength(1);
  });

  test('entries that the participant chose to delete are never sent', async () => {
    const app = await renderAppWithPendingSurvey(server);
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
