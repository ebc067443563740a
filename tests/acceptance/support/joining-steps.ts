import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp, type RenderedApp, type TestPlatformOptions } from '../../../apps/mobile/src/testing';
import mainConsent from '../../../study-content/consents/main/1.json';
import type { StudyServer } from './study-server';

type Consent = Pick<typeof mainConsent, 'sections' | 'quiz'>;

/** One person with one phone. */
export type Journey = { app: RenderedApp; server: StudyServer; email: string };

/** Launches the app on a new phone, at Welcome. */
export async function startJourney(
  server: StudyServer,
  { email = server.buildEmail(), ...phoneOptions }: TestPlatformOptions & { email?: string } = {},
): Promise<Journey> {
  return { server, email, app: await renderApp(await server.createPhone(phoneOptions)) };
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export function waitForHome() {
  return screen.findByRole('tab', { name: 'Home' });
}

export async function chooseOption(question: string | RegExp, option: string) {
  const group = within(await screen.findByLabelText(question));
  await act(async () => void fireEvent.press(group.getByRole('radio', { name: option })));
}

/** Fills in Eligibility and continues. `answer` is given to all three questions. */
export async function answerEligibility({ app }: Journey, { birthDate = '1984-04-18', answer = 'Yes' } = {}) {
  const [year, month, day] = birthDate.split('-');
  await app.type('Month of birth', month);
  await app.type('Day of birth', day);
  await app.type('Year of birth', year);
  for (const question of [/United States/, /English/, /own phone/]) await chooseOption(question, answer);
  await app.press('Continue');
}

export async function readSections(app: RenderedApp, sections = mainConsent.sections) {
  for (const { title } of sections) {
    await screen.findByText(title);
    await app.press('I understand');
    await app.press('Next');
  }
}

export async function passQuiz(app: RenderedApp, quiz = mainConsent.quiz) {
  for (const { options, correctOptionId } of quiz) {
    await app.press(options.find(({ id }) => id === correctOptionId)!.text);
    await app.press('Next');
  }
}

export async function drawStroke(points: [x: number, y: number][]) {
  const events = points.map(([x, y]) => ({ x, y }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), events));
}

export async function signByTyping(app: RenderedApp, name = 'Test Participant') {
  await app.type('Full name', name);
  await app.press('Type instead');
  await app.press('Agree and sign');
}

/** Goes from the first section of any consent through its signature. */
export async function completeConsent(app: RenderedApp, { sections, quiz }: Consent = mainConsent) {
  await readSections(app, sections);
  await passQuiz(app, quiz);
  await signByTyping(app);
}

export async function openConsent(journey: Journey) {
  await journey.app.press('Join');
  await answerEligibility(journey);
}

export async function requestCode({ app, email }: Journey) {
  await app.type('Email address', email);
  await app.press('Email me a code');
  await findHeading('Check your email');
}

export async function readCode({ server, email }: Journey) {
  await server.runJobs();
  return server.inbox.getCode(email);
}

export async function verifySignUp(journey: Journey) {
  await journey.app.type('6-digit code', await readCode(journey));
  await journey.app.press('Continue');
}

export async function signUpWithCode(journey: Journey) {
  await requestCode(journey);
  await verifySignUp(journey);
}

export async function completeProfile({ app }: Journey, { hasMs = true } = {}) {
  await chooseOption('Have you been diagnosed with MS?', hasMs ? 'Yes' : 'No');
  if (hasMs) {
    await app.type('Year of diagnosis', '2016');
    await app.press('Relapsing-remitting');
  }
  await app.press('Female');
  await app.press('Right');
  await app.press('Continue');
}

/** Skips the health store and allows the reminder, on a phone that has not been asked before. */
export async function completePermissions({ app }: Journey) {
  await findHeading('Add your health data');
  await app.press('Not now');
  await app.press('Turn on reminders');
  await waitForHome();
}

/** Goes from Welcome to Home as a new participant. */
export async function joinStudy(journey: Journey, profile?: { hasMs: boolean }) {
  await openConsent(journey);
  await completeConsent(journey.app);
  await signUpWithCode(journey);
  await completeProfile(journey, profile);
  await completePermissions(journey);
}

/** Starts at Welcome. A new phone continues with `completePermissions`. */
export async function signInWithCode(journey: Journey) {
  await journey.app.press('Sign in');
  await requestCode(journey);
  await journey.app.type('6-digit code', await readCode(journey));
  await journey.app.press('Sign in');
}

export async function signInWithPassword({ app, email }: Journey, password: string) {
  await app.press('Sign in');
  await app.press('Use a password instead');
  await app.type('Email address', email);
  await app.type('Password', password);
  await app.press('Sign in');
}
