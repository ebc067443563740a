import { MS_PER_DAY } from '@daymark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import consent from '../../study-content/consents/main/1.json';
import {
  answerEligibility,
  completeConsent,
  completePermissions,
  completeProfile,
  drawStroke,
  findHeading,
  joinStudy,
  openConsent,
  passQuiz,
  readCode,
  readSections,
  requestCode,
  signByTyping,
  signInWithCode,
  signInWithPassword,
  signUpWithCode,
  startJourney,
  verifySignUp,
  waitForHome,
  type Journey,
} from './support/joining-steps';
import type * as ServerModule from './support/server-module.mts';
import { startStudyServer, type StudyServer } from './support/study-server';

declare const serverModule: typeof ServerModule;

const PASSWORD = 'a few ordinary words';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

function listConsents({ server, email }: Journey) {
  return server.queryRows(
    `select consents.*, participants.status from consents
      join participants on participants.id = participant_id
      join accounts on accounts.id = account_id
      where email = $1`,
    [email],
  );
}

async function restartApp({ app }: Journey) {
  await app.quit();
  await app.launch();
}

async function startSignedJourney(options?: Parameters<typeof startJourney>[1]) {
  const journey = await startJourney(server, options);
  await openConsent(journey);
  await completeConsent(journey.app);
  return journey;
}

async function startReturningJourney() {
  const { email } = await server.enrollParticipant();
  return startJourney(server, { email });
}

describe('eligibility', () => {
  test('an applicant aged 17 is told why, and nothing is sent or stored', async () => {
    const journey = await startJourney(server);
    const { databaseFiles, network } = journey.app.platform;
    const writes: string[] = [];
    databaseFiles.beforeWrite = (statement) => writes.push(statement);

    await journey.app.press('Join');
    await answerEligibility(journey, { birthDate: '2009-01-12' });

    expect(await screen.findByText('Be 18 or older')).toBeVisible();
    expect(network.requests).toEqual([]);
    expect(writes.filter((statement) => /^(insert|update)/.test(statement))).toEqual([]);
  });

  test('every failed criterion is named', async () => {
    const journey = await startJourney(server);

    await journey.app.press('Join');
    await answerEligibility(journey, { answer: 'No' });

    expect(await screen.findByText('Live in the United States')).toBeVisible();
    expect(screen.getByText('Be comfortable reading English')).toBeVisible();
    expect(screen.getByText('Have your own phone')).toBeVisible();
    expect(screen.queryByText('Be 18 or older')).toBeNull();
  });
});

describe('consent', () => {
  test('a wrong answer returns to its section, clears its check and keeps the signature locked', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await readSections(journey.app);

    await journey.app.press('A study nurse calls me');
    await journey.app.press('Next');
    await journey.app.press('Try the question again');

    expect(await findHeading('This is not medical care')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  test('Back on the first section returns to the eligibility answers', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await findHeading('Key information');

    await journey.app.press('Back');

    expect(await screen.findByLabelText('Year of birth')).toHaveDisplayValue('1984');
  });

  test('undoing the only stroke leaves a blank signature, which is refused', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await readSections(journey.app);
    await passQuiz(journey.app);
    await journey.app.type('Full name', 'Test Participant');

    await drawStroke([
      [10, 10],
      [40, 60],
      [80, 20],
    ]);
    await journey.app.press('Undo');
    await journey.app.press('Agree and sign');

    expect(await screen.findByText('Sign in the box, or choose “Type instead”.')).toBeVisible();
  });

  test('finishing sign-up stores the consent with its PDF and mails it', async () => {
    const journey = await startJourney(server);

    await joinStudy(journey);
    await server.runJobs();

    expect(await listConsents(journey)).toMatchObject([
      { version: '1', signature_method: 'typed', pdf_url: expect.any(String), emailed_at: expect.any(String) },
    ]);
    expect(server.inbox.listMessages(journey.email).at(-1)?.attachments).toMatchObject([
      { contentType: 'application/pdf' },
    ]);
  });

  test('a signature from edge to edge by José Nguyễn is whole in the mailed PDF', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await readSections(journey.app);
    await passQuiz(journey.app);

    await journey.app.type('Full name', 'José Nguyễn');
    await drawStroke([
      [0, 0],
      [120, 180],
      [240, 0],
      [350, 180],
    ]);
    await journey.app.press('Agree and sign');
    await signUpWithCode(journey);
    await findHeading('A little about you');
    await server.runJobs();

    const [{ content: pdf }] = server.inbox.listMessages(journey.email).at(-1)!.attachments;
    const [, width, height] = /\/Subtype \/Image[^>]*?\/Width (\d+)\s+\/Height (\d+)/.exec(pdf.toString('latin1'))!;
    expect(await serverModule.extractPdfText(pdf)).toContain('José Nguyễn');
    // The image is fitted around the ink with a small margin, so a clipped signature would have another shape.
    expect(Number(width) / Number(height)).toBeCloseTo(1.85, 1);
  });

  test('a consent that cannot be uploaded is held, and uploads on reconnect with the profile behind it', async () => {
    const journey = await startSignedJourney();
    const { network } = journey.app.platform;
    network.interceptor = (request, forward) =>
      request.path.startsWith('/auth') ? forward() : Promise.reject(new TypeError('Network request failed'));
    await signUpWithCode(journey);
    await completeProfile(journey);
    await completePermissions(journey);
    expect(await listConsents(journey)).toEqual([]);

    network.interceptor = null;
    await journey.app.changeDevice(() => network.setConnected(true));

    await waitFor(async () => expect(await listConsents(journey)).toMatchObject([{ status: 'active' }]));
  });

  test('a consent that the server refuses reopens signing with the reason', async () => {
    const journey = await startSignedJourney({ now: '2027-02-11T14:00:00.000Z' });
    await signUpWithCode(journey);
    await findHeading('Sign to join the study');
    expect(screen.getByText(/date looks wrong/)).toBeVisible();

    journey.app.platform.clock.setNow(server.clock.now());
    await signByTyping(journey.app);

    expect(await findHeading('A little about you')).toBeVisible();
    await waitFor(async () => expect(await listConsents(journey)).toHaveLength(1));
  });
});

describe('an amendment published between signing and sign-up', () => {
  let amendedServer: StudyServer;
  beforeAll(async () => {
    amendedServer = await startStudyServer();
  });
  afterAll(() => amendedServer.stop());

  test('reopens the consent at its first section', async () => {
    const journey = await startJourney(amendedServer);
    await openConsent(journey);
    await completeConsent(journey.app);
    const amendment = { ...consent, version: '2', requiresReconsent: true, changeSummary: 'We added a task.' };
    await serverModule.publishContentFiles(amendedServer, { 'consents/main/2.json': amendment });

    await signUpWithCode(journey);

    expect(await findHeading('Key information')).toBeVisible();
    expect(screen.getByText(/consent form has changed/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
  });
});

describe('an interrupted enrollment', () => {
  test('resumes at its section', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await readSections(journey.app, consent.sections.slice(0, 2));

    await restartApp(journey);

    expect(await findHeading(consent.sections[2].title)).toBeVisible();
  });

  test('resumes at the code, and then at its setup step', async () => {
    const journey = await startSignedJourney();
    await requestCode(journey);

    await restartApp(journey);
    await verifySignUp(journey);
    await completeProfile(journey, { hasMs: false });
    await restartApp(journey);

    expect(await findHeading('Add your health data')).toBeVisible();
  });

  test('is deleted on cancel', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);

    await journey.app.press('Close');
    await journey.app.press('Leave');
    await journey.app.press('Join');

    expect(await screen.findByLabelText('Year of birth')).toHaveDisplayValue('');
  });

  test('returns to Welcome after 24 hours', async () => {
    const journey = await startJourney(server);
    await openConsent(journey);
    await findHeading('Key information');

    await journey.app.advanceClock(MS_PER_DAY);
    await journey.app.reopen();

    expect(await screen.findByRole('button', { name: 'Join' })).toBeVisible();
  });
});

describe('accounts', () => {
  test('a password chosen at sign-up signs in on a second phone, which skips the profile', async () => {
    const journey = await startSignedJourney();
    await journey.app.press('Use a password instead');
    await journey.app.type('Email address', ` ${journey.email.toUpperCase()} `);
    await journey.app.type('Password', PASSWORD);
    await journey.app.press('Create account');
    await findHeading('Check your email');
    await verifySignUp(journey);
    await completeProfile(journey);
    await waitFor(async () => expect(await listConsents(journey)).toMatchObject([{ status: 'active' }]));
    await journey.app.quit();

    const secondJourney = await startJourney(server, { email: journey.email });
    await signInWithPassword(secondJourney, PASSWORD);
    await completePermissions(secondJourney);

    expect(await waitForHome()).toBeVisible();
  });

  test('a wrong password shows the server’s message', async () => {
    await signInWithPassword(await startReturningJourney(), PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/email and password don't match/);
  });

  test('a reset by code sets the new password', async () => {
    const journey = await startReturningJourney();
    await journey.app.press('Sign in');
    await journey.app.press('Use a password instead');
    await journey.app.press('Forgot password?');
    await requestCode(journey);

    await journey.app.type('6-digit code', await readCode(journey));
    await journey.app.type('New password', PASSWORD);
    await journey.app.press('Save and sign in');
    await findHeading('A little about you');

    const login = await server.request('POST', '/auth/login', { body: { email: journey.email, password: PASSWORD } });
    expect(login.status).toBe(200);
  });

  test('the first code still works after a new one is sent', async () => {
    const journey = await startReturningJourney();
    await journey.app.press('Sign in');
    await requestCode(journey);
    const firstCode = await readCode(journey);
    await journey.app.press('Send a new code');
    await screen.findByText('A new code is on its way');

    await journey.app.type('6-digit code', `${firstCode.slice(0, 3)} ${firstCode.slice(3)}`);
    await journey.app.press('Sign in');

    expect(await findHeading('A little about you')).toBeVisible();
  });

  test('an unreachable server says so and keeps the address', async () => {
    const { app, email } = await startJourney(server);
    app.platform.network.setConnected(false);

    await app.press('Sign in');
    await app.type('Email address', email);
    await app.press('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent('Can’t reach sign-in, try again.');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(email);
  });

  test('an account without a consent continues at Eligibility and joins without a second sign-up', async () => {
    const journey = await startJourney(server, await serverModule.createAccount(server));

    await signInWithCode(journey);
    await answerEligibility(journey);
    await completeConsent(journey.app);

    expect(await findHeading('A little about you')).toBeVisible();
    await waitFor(async () => expect(await listConsents(journey)).toHaveLength(1));
  });
});
