import { hashPassword } from '../../../apps/server/src/features/auth/passwords';
import { insertConsent } from '../../../apps/server/src/testing/enroll-participant';
import { publishContentFiles } from '../../../apps/server/src/testing/publish-content-files';
import studyInformation from '../../../study-content/study.json';
import type { Scenario, ScenarioContext } from '../scenario';
import { publishAmendment } from './journeys/amendment';
import { submitSurvey } from './survey/steps';

const PASSWORD = 'four ordinary words together';

const SAMPLE_CONTACTS = [
  {
    role: 'Questions about the study',
    name: 'Sample study office',
    email: 'study@example.org',
    phone: '(202) 555-0142',
  },
  { role: 'Your rights as a participant', name: 'Sample review board', email: null, phone: '(202) 555-0199' },
];

function pressFromMore(...names: (string | RegExp)[]) {
  return async ({ press }: ScenarioContext) => {
    for (const name of ['More', ...names]) await press(name);
  };
}

/** Goes offline, saves a survey, and then presses `names` from More. */
function pressWithPendingSurvey(...names: (string | RegExp)[]) {
  return async (context: ScenarioContext) => {
    await context.setConnected(false);
    await submitSurvey(context);
    await context.press('Done');
    await pressFromMore(...names)(context);
  };
}

function pressAndWait(names: (string | RegExp)[], text: string, { isOffline = false } = {}) {
  return async (context: ScenarioContext) => {
    await context.setConnected(!isOffline);
    await pressFromMore(...names)(context);
    await context.waitForText(text);
  };
}

const joinHeatStudy = ({ server, participant }: ScenarioContext) =>
  insertConsent(server, participant!.participantId, { studyId: 'heat', signedAt: '2027-03-10T15:00:00Z' });

const setPassword = async ({ server }: ScenarioContext) =>
  server.database
    .updateTable('accounts')
    .set({ passwordHash: await hashPassword(PASSWORD) })
    .execute();

async function rejectSurvey(context: ScenarioContext) {
  await pressWithPendingSurvey(/^Uploads/)(context);
  const error = {
    code: 'outsideConsent',
    message: 'This entry was recorded outside the time that your consent covers.',
  };
  await context.page.route('**/sync', (route) => {
    const records: { id: string }[] | undefined = route.request().postDataJSON()?.records;
    return records
      ? route.fulfill({ json: { results: records.map(({ id }) => ({ id, status: 'rejected', error })) } })
      : route.fallback();
  });
  await context.setConnected(true);
  await context.waitForText(error.message);
}

export const scenarios: Scenario[] = [
  { route: 'More', state: 'filled', account: 'new', prepareServer: joinHeatStudy, run: pressFromMore() },
  { route: 'More', state: 'offline', account: 'new', run: pressWithPendingSurvey() },
  { route: 'More', state: 'sign out', account: 'new', run: pressFromMore('Sign out') },
  {
    route: 'More',
    state: 'sign out offline',
    account: 'new',
    run: pressWithPendingSurvey('Sign out', 'Yes, sign out'),
  },
  { route: 'Uploads', state: 'up to date', account: 'new', run: pressFromMore(/^Uploads/) },
  { route: 'Uploads', state: 'offline', account: 'new', run: pressWithPendingSurvey(/^Uploads/, 'Upload now') },
  { route: 'Uploads', state: 'rejected', account: 'new', run: rejectSurvey },
  { route: 'DataExport', state: 'filled', account: 'new', run: pressFromMore('Export my data') },
  {
    route: 'DataExport',
    state: 'sharing failed',
    account: 'new',
    preparePhone: ({ page }) =>
      page.evaluate(() => void (window.phone.files.writeFile = () => Promise.reject(new Error('disk full')))),
    run: pressAndWait(['Export my data', 'Save or share'], 'couldn’t make the file'),
  },
  {
    route: 'SubStudies',
    state: 'paused',
    account: 'new',
    prepareServer: publishAmendment,
    run: pressFromMore('Sub-studies'),
  },
  {
    route: 'SubStudies',
    state: 'none open',
    account: 'new',
    prepareServer: ({ server }) => server.database.updateTable('subStudies').set({ open: false }).execute(),
    run: pressAndWait(['Sub-studies'], 'None are open'),
  },
  { route: 'SubStudies', state: 'open', account: 'new', run: pressFromMore('Sub-studies') },
  {
    route: 'SubStudies',
    state: 'joined',
    account: 'new',
    prepareServer: joinHeatStudy,
    run: pressFromMore(/^Sub-studies/),
  },
  {
    route: 'SubStudies',
    state: 'leaving offline',
    account: 'new',
    prepareServer: joinHeatStudy,
    run: pressAndWait([/^Sub-studies/, /^Leave Heat/, 'Yes, leave'], 'can’t reach', { isOffline: true }),
  },
  {
    route: 'SignConsent',
    state: 'sub-study',
    account: 'new',
    run: pressAndWait(['Sub-studies', /^Read and join/], 'I understand'),
  },
  {
    route: 'SignConsent',
    state: 'offline',
    account: 'new',
    run: pressAndWait(['Sub-studies', /^Read and join/], 'Try again', { isOffline: true }),
  },
  { route: 'Home', state: 'sub-study joined', account: 'new', prepareServer: joinHeatStudy },
  { route: 'Home', state: 'consent amended', account: 'demo', prepareServer: publishAmendment },
  {
    route: 'SignConsent',
    state: 'amendment',
    account: 'new',
    prepareServer: publishAmendment,
    async run({ press, waitForText }) {
      await press('Read what changed');
      await waitForText('What has changed');
    },
  },
  {
    route: 'Announcements',
    state: 'unread',
    account: 'new',
    run: pressAndWait([/^Study news/], 'Welcome to Daymark'),
  },
  {
    route: 'Announcements',
    state: 'empty',
    account: 'new',
    prepareServer: ({ server }) => server.database.deleteFrom('announcements').execute(),
    run: pressAndWait([/^Study news/], 'No news yet'),
  },
  {
    route: 'Announcements',
    state: 'never loaded',
    account: 'new',
    preparePhone: ({ intercept }) => intercept('/announcements', 'unreachable'),
    run: pressAndWait([/^Study news/], 'Connect to see the news'),
  },
  { route: 'Volunteer', state: 'first use', account: 'new', run: pressFromMore(/^Volunteer/) },
  {
    route: 'Volunteer',
    state: 'saved',
    account: 'new',
    run: pressAndWait([/^Volunteer to/, 'Volunteer'], 'Thank you'),
  },
  { route: 'DataSharing', state: 'filled', account: 'new', run: pressFromMore('Data sharing') },
  {
    route: 'DataSharing',
    state: 'offline',
    account: 'new',
    run: pressAndWait(['Data sharing', 'Steps', 'Steps'], 'needs a connection', { isOffline: true }),
  },
  {
    route: 'AccountSettings',
    state: 'filled',
    account: 'new',
    prepareServer: setPassword,
    run: pressFromMore('Email and password'),
  },
  {
    route: 'ChangePassword',
    state: 'error',
    account: 'new',
    prepareServer: setPassword,
    run: pressFromMore('Email and password', /^Change password/, 'Save password'),
  },
  {
    route: 'ChangeEmail',
    state: 'without a password',
    account: 'new',
    run: pressFromMore('Email and password', /^Change email/),
  },
  {
    route: 'ChangeEmail',
    state: 'verification',
    account: 'new',
    prepareServer: setPassword,
    async run(context) {
      await pressFromMore('Email and password', /^Change email/)(context);
      await context.type('New email address', 'a.much.longer.address@subdomain.example.org');
      await context.page.getByLabel('Current password').fill(PASSWORD);
      await context.press('Continue');
      await context.waitForText('Check your new inbox');
    },
  },
  { route: 'WhenToSeekCare', state: 'filled', account: 'new', run: pressFromMore('When to seek care') },
  { route: 'StudyContacts', state: 'none listed', account: 'new', run: pressFromMore('Study contacts') },
  {
    route: 'StudyContacts',
    state: 'filled',
    account: 'new',
    prepareServer: ({ server }) =>
      publishContentFiles(server, { 'study.json': { ...studyInformation, contacts: SAMPLE_CONTACTS } }),
    run: pressFromMore('Study contacts'),
  },
  {
    route: 'SignedConsents',
    state: 'filled',
    account: 'new',
    prepareServer: joinHeatStudy,
    run: pressFromMore('Signed consents'),
  },
  {
    route: 'SignedConsent',
    state: 'filled',
    account: 'new',
    run: pressAndWait(['Signed consents', /^Main study/], 'Key information'),
  },
  {
    route: 'SignedConsent',
    state: 'offline',
    account: 'new',
    run: pressAndWait(['Signed consents', /^Main study/], 'Try again', { isOffline: true }),
  },
  {
    route: 'SignedConsent',
    state: 'loading',
    account: 'new',
    preparePhone: ({ intercept }) => intercept('/consent-documents', 'pending'),
    run: pressFromMore('Signed consents', /^Main study/),
  },
  { route: 'PrivacyPolicy', state: 'filled', account: 'new', run: pressFromMore('Privacy policy') },
  { route: 'Withdraw', state: 'filled', account: 'new', run: pressFromMore('Withdraw from study') },
  {
    route: 'Withdraw',
    state: 'pending entries',
    account: 'new',
    run: pressWithPendingSurvey('Withdraw from study', 'Withdraw'),
  },
  { route: 'Withdraw', state: 'confirmation', account: 'new', run: pressFromMore('Withdraw from study', 'Withdraw') },
  {
    route: 'DeleteAccount',
    state: 'with a password',
    account: 'new',
    prepareServer: setPassword,
    run: pressFromMore('Delete account'),
  },
  {
    route: 'DeleteAccount',
    state: 'with a code',
    account: 'new',
    run: pressAndWait(['Delete account', 'Email me a code'], 'We sent it to'),
  },
];
