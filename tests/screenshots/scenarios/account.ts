import type { Scenario, ScenarioContext } from '../scenario';
import { PARTICIPANT_EMAIL } from '../starting-account';
import { reachSignUp, requestCode } from './journeys/joining';

async function openPasswordSignIn({ press, type }: ScenarioContext) {
  await press('Sign in');
  await press('Use a password instead');
  await type('Email address', PARTICIPANT_EMAIL);
}

export const scenarios: Scenario[] = [
  { route: 'SignUp', state: 'code', account: 'signedOut', run: reachSignUp },
  {
    route: 'SignUp',
    state: 'password errors',
    account: 'signedOut',
    async run(context) {
      await reachSignUp(context);
      await context.press('Use a password instead');
      await context.type('Email address', 'participant@');
      await context.type('Password', 'short');
      await context.press('Create account');
      await context.waitForText('Use at least');
    },
  },
  {
    route: 'SignIn',
    state: 'offline',
    account: 'signedOut',
    async run({ press, type, setConnected, waitForText }) {
      await setConnected(false);
      await press('Sign in');
      await type('Email address', PARTICIPANT_EMAIL);
      await press('Email me a code');
      await waitForText('Can’t reach sign-in');
    },
  },
  {
    route: 'SignIn',
    state: 'wrong password',
    account: 'signedOut',
    async run(context) {
      await openPasswordSignIn(context);
      await context.type('Password', 'not the right password');
      await context.press('Sign in');
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    route: 'ResetPassword',
    state: 'filled',
    account: 'signedOut',
    async run(context) {
      await openPasswordSignIn(context);
      await context.press('Forgot password?');
    },
  },
  {
    route: 'CodeEntry',
    state: 'new password',
    account: 'signedOut',
    async run(context) {
      await openPasswordSignIn(context);
      await context.press('Forgot password?');
      await requestCode(context);
    },
  },
  {
    route: 'CodeEntry',
    state: 'wrong code',
    account: 'signedOut',
    async run(context) {
      await context.press('Sign in');
      await requestCode(context);
      await context.type('6-digit code', '123456');
      await context.press('Sign in');
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    route: 'CodeEntry',
    state: 'resent',
    account: 'signedOut',
    async run(context) {
      await context.press('Sign in');
      await requestCode(context);
      await context.press('Send a new code');
      await context.waitForText('A new code is on its way');
    },
  },
];
