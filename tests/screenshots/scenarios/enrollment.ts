import { createAccount, enrollParticipant } from '../../../apps/server/src/testing/enroll-participant';
import type { Scenario, ScenarioContext } from '../scenario';
import { createStartingAccount, PARTICIPANT_EMAIL } from '../starting-account';
import { answerEligibility, signIn } from './journeys/joining';

const withoutProfile: Pick<Scenario, 'account' | 'prepareServer'> = {
  account: 'signedOut',
  prepareServer: ({ server }) => enrollParticipant(server, { email: PARTICIPANT_EMAIL }),
};

const onSecondPhone: Pick<Scenario, 'account' | 'prepareServer'> = {
  account: 'signedOut',
  prepareServer: ({ server }) => createStartingAccount(server, 'new'),
};

async function reachNotificationStep(context: ScenarioContext) {
  await signIn(context);
  await context.press('Not now');
  await context.waitForText('One reminder a day');
}

async function openProfile({ press }: ScenarioContext) {
  await press('More');
  await press('Profile');
}

export const scenarios: Scenario[] = [
  { route: 'Welcome', state: 'first use', account: 'signedOut' },
  {
    route: 'Welcome',
    state: 'session expired',
    account: 'new',
    preparePhone: ({ intercept }) =>
      intercept('/account', { status: 401, json: { error: { code: 'sessionInvalid', message: '' } } }),
  },
  {
    route: 'Welcome',
    state: 'withdrawal pending',
    account: 'new',
    async run({ press, setConnected, waitForText }) {
      await setConnected(false);
      for (const name of ['More', 'Withdraw from study', 'Withdraw', 'Yes, withdraw']) await press(name);
      await waitForText('Your withdrawal is waiting');
    },
  },
  { route: 'Eligibility', state: 'filled', account: 'signedOut', run: (context) => answerEligibility(context) },
  {
    route: 'Eligibility',
    state: 'errors',
    account: 'signedOut',
    async run({ press, waitForText }) {
      await press('Join');
      await press('Continue');
      await waitForText('Please check');
    },
  },
  {
    route: 'Eligibility',
    state: 'ineligible',
    account: 'signedOut',
    async run(context) {
      await answerEligibility(context, { year: '2012', answer: 'No' });
      await context.press('Continue');
      await context.waitForText('You can’t join');
    },
  },
  {
    route: 'Eligibility',
    state: 'signed in',
    account: 'signedOut',
    prepareServer: ({ server }) => createAccount(server, PARTICIPANT_EMAIL),
    run: signIn,
  },
  {
    route: 'DeleteAccount',
    state: 'not in the study',
    account: 'signedOut',
    prepareServer: ({ server }) => createAccount(server, PARTICIPANT_EMAIL),
    async run(context) {
      await signIn(context);
      await context.press('Delete account');
      await context.waitForText('What is deleted');
    },
  },
  {
    route: 'AccountLoading',
    state: 'loading',
    ...onSecondPhone,
    preparePhone: ({ intercept }) => intercept('/account', 'pending'),
    run: signIn,
  },
  {
    route: 'AccountLoading',
    state: 'offline',
    ...onSecondPhone,
    preparePhone: ({ intercept }) => intercept('/account', 'unreachable'),
    async run(context) {
      await signIn(context);
      await context.waitForText('We couldn’t finish');
    },
  },
  { route: 'ProfileSetup', state: 'first use', ...withoutProfile, run: signIn },
  {
    route: 'ProfileSetup',
    state: 'errors',
    ...withoutProfile,
    async run(context) {
      await signIn(context);
      await context.press('Yes');
      await context.type('Year of diagnosis', '1970');
      await context.press('Continue');
      await context.waitForText('Please check');
    },
  },
  { route: 'HealthPermission', state: 'first use', ...onSecondPhone, run: signIn },
  { route: 'NotificationPermission', state: 'first use', ...onSecondPhone, run: reachNotificationStep },
  {
    route: 'NotificationPermission',
    state: 'denied',
    ...onSecondPhone,
    preparePhone: ({ page }) => page.evaluate(() => void (window.phone.notifications.permission = 'denied')),
    run: reachNotificationStep,
  },
  { route: 'EditProfile', state: 'filled', account: 'new', run: openProfile },
  {
    route: 'EditProfile',
    state: 'unsaved changes',
    account: 'comparison',
    async run(context) {
      await openProfile(context);
      await context.press('Unsure');
      await context.press('Back');
    },
  },
];
