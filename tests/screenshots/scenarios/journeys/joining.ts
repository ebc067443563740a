import consent from '../../../../study-content/consents/main/1.json';
import type { ScenarioContext } from '../../scenario';
import { PARTICIPANT_EMAIL } from '../../starting-account';

type Consent = Pick<typeof consent, 'sections' | 'quiz'>;

export const mainConsent: Consent = consent;

export async function answerEligibility({ press, type }: ScenarioContext, { year = '1984', answer = 'Yes' } = {}) {
  await press('Join');
  await type('Month of birth', '04');
  await type('Day of birth', '18');
  await type('Year of birth', year);
  for (const question of [/United States/, /English/, /own phone/]) await press(answer, question);
}

export async function openConsent(context: ScenarioContext) {
  await answerEligibility(context);
  await context.press('Continue');
}

export async function readSections({ press }: ScenarioContext, sections = consent.sections) {
  for (let index = 0; index < sections.length; index += 1) {
    await press('I understand');
    await press('Next');
  }
}

/** Goes from the first section to the signature page. */
export async function passConsent(context: ScenarioContext, { sections, quiz }: Consent = consent) {
  await readSections(context, sections);
  for (const { options, correctOptionId } of quiz) {
    await context.press(options.find(({ id }) => id === correctOptionId)!.text);
    await context.press('Next');
  }
}

export async function drawSignature({ page }: ScenarioContext) {
  const pad = page.getByRole('img', { name: /Signature box/ });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.move(x + 30, y + 120);
  await page.mouse.down();
  for (let step = 1; step <= 70; step += 1) {
    const loopHeight = step < 14 || (step > 42 && step < 56) ? 46 : 18;
    const angle = (step / 14) * 2 * Math.PI;
    await page.mouse.move(x + 30 + step * 3.2 + 16 * Math.sin(angle), y + 120 - loopHeight * (1 - Math.cos(angle)));
  }
  await page.mouse.up();
}

export async function signByTyping({ press, type }: ScenarioContext) {
  await type('Full name', 'Sample Participant');
  await press('Type instead');
  await press('Agree and sign');
}

export async function reachSignUp(context: ScenarioContext) {
  await openConsent(context);
  await passConsent(context);
  await signByTyping(context);
}

export async function requestCode({ press, type, waitForText }: ScenarioContext) {
  await type('Email address', PARTICIPANT_EMAIL);
  await press('Email me a code');
  await waitForText('Check your email');
}

export async function enterCode({ press, type, server }: ScenarioContext, submitLabel: string) {
  await server.runJobs();
  await type('6-digit code', server.inbox.getCode(PARTICIPANT_EMAIL));
  await press(submitLabel);
}

/** Signs in to the account that `prepareServer` created. */
export async function signIn(context: ScenarioContext) {
  await context.press('Sign in');
  await requestCode(context);
  await enterCode(context, 'Sign in');
}
