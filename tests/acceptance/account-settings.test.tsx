import { screen } from '@testing-library/react-native';
import { saveRecord, type NewRecord } from '../../apps/mobile/src/data';
import { buildSurveyRecord } from '../../apps/mobile/src/testing';
import { findHeading, readCode } from './support/joining-steps';
import {
  confirmDeletion,
  enterEmailedCode,
  listOpenConsents,
  listSurveys,
  openMoreRow,
  queryOwnRows,
  waitForWelcome,
} from './support/participant-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

const NEW_PASSWORD = 'four ordinary words together';

let server: StudyServer;

describe('sharing and the account', () => {
  beforeAll(async () => {
    server = await startStudyServer();
  });
  afterAll(() => server.stop());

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
