import { MS_PER_MINUTE } from '@daymark/domain';
import { CommonActions, StackActions } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Pressable, View } from 'react-native';
import mainConsent from '../../../study-content/consents/main/1.json';
import dailySurvey from '../../../study-content/surveys/daily/1.json';
import { saveRecords } from './data';
import { ACCOUNT } from './data/account/consent-state';
import { IS_HISTORY_READY } from './data/account/enrollment-stage';
import { saveEligibility } from './features/enrollment/joining/enrollment-draft';
import {
  buildSurveyRecord,
  createTestPlatform,
  renderApp,
  renderParticipantApp,
  skipQuestions,
  startSurvey,
  type RenderedApp,
} from './testing';
import { listRouteNames } from './testing/list-route-names';
import { buildHealthRecord, buildTaskRecord } from './testing/measurement-builders';
import { getFocusedText, getLastAnnouncement, listControlProblems, listControls } from './testing/screen-reader';
import { ANNOUNCEMENT_DELAY_MS, FOCUS_DELAY_MS } from './ui';

const EMAIL = 'participant@example.org';
const ELIGIBLE_ANSWERS = { birthDate: '1984-04-18', usResident: true, readsEnglish: true, ownsPhone: true };

/** The routes of each stage, with their parameters. */
const SIGNED_OUT_ROUTES = {
  Welcome: undefined,
  Eligibility: undefined,
  SignUp: undefined,
  SignIn: undefined,
  ResetPassword: { email: EMAIL },
  CodeEntry: { challenge: { id: 'challenge', email: EMAIL, purpose: 'resetPassword', hasPassword: false } },
};
const CONSENT_ROUTES = { Consent: undefined };
const LOADING_ROUTES = { AccountLoading: undefined };
const SETUP_BUTTONS = {
  ProfileSetup: ['No', 'Female', 'Right', 'Continue'],
  HealthPermission: ['Not now'],
  NotificationPermission: [],
};
const PARTICIPANT_ROUTES = {
  AccountSettings: undefined,
  Announcements: undefined,
  ChangeEmail: undefined,
  ChangePassword: undefined,
  DataExport: undefined,
  DataSharing: undefined,
  DeleteAccount: undefined,
  EditProfile: undefined,
  EventEditor: { kind: 'possibleRelapse' },
  EventLog: undefined,
  Health: undefined,
  LabResult: undefined,
  PrivacyPolicy: undefined,
  ProviderReport: undefined,
  ProviderReportPreview: { from: '2027-01-04', to: '2027-01-10', name: 'Test Participant' },
  RelapseChecklist: undefined,
  Reminder: undefined,
  Reports: undefined,
  SignConsent: { studyId: 'main' },
  SignedConsent: { consentId: 'consent-main' },
  SignedConsents: undefined,
  StudyContacts: undefined,
  SubStudies: undefined,
  Survey: undefined,
  Task: { taskType: 'tapping' },
  TrendTable: { metricKeys: ['fatigue'], dayCount: 7 },
  Uploads: undefined,
  Volunteer: undefined,
  WeeklyReport: { weekStart: '2027-01-04' },
  WhenToSeekCare: undefined,
  Withdraw: undefined,
  // A visited tab stays mounted and slows every later query, so the tabs come last.
  Home: undefined,
  Tasks: undefined,
  Trends: undefined,
  Library: undefined,
  More: undefined,
};

function serveConsentDocument(platform) {
  const document = { studyId: 'main', contentHash: 'hash', ...mainConsent };
  platform.network.interceptor = async ({ path }, forward) =>
    path === '/consent-documents/main' ? ({ ok: true, json: async () => document } as Response) : forward();
}

/** Returns the `route` and `navigation` of the innermost focused screen. */
function getFocusedScreen() {
  return screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation?.isFocused()).at(-1)!.props;
}

function auditFocusedScreen() {
  return {
    route: getFocusedScreen().route.name,
    hasControls: listControls().length > 0,
    problems: listControlProblems(),
  };
}

/** Opens each route, and closes the stack screens again so that the tree stays small. */
async function auditRoutes(app: RenderedApp, routes: Record<string, object | undefined>) {
  const { navigation } = getFocusedScreen();
  const stackNavigation = navigation.getParent() ?? navigation;
  const audits = [];
  for (const [name, params] of Object.entries(routes)) {
    await app.changeDevice(() => navigation.dispatch(CommonActions.navigate(name, params)));
    await waitFor(() => expect(screen.queryByRole('progressbar', { busy: true })).toBeNull());
    audits.push(auditFocusedScreen());
    if (stackNavigation.getState().index > 0)
      await app.changeDevice(() => stackNavigation.dispatch(StackActions.popToTop()));
  }
  return audits;
}

const buildCleanAudits = (routes: object) =>
  Object.keys(routes).map((route) => ({ route, hasControls: true, problems: [] }));

describe('every control has a role, a label and a 48-point target', () => {
  test('the audits below visit every route', () => {
    const visitedRoutes = {
      ...SIGNED_OUT_ROUTES,
      ...CONSENT_ROUTES,
      ...LOADING_ROUTES,
      ...SETUP_BUTTONS,
      ...PARTICIPANT_ROUTES,
    };

    expect(new Set(Object.keys(visitedRoutes))).toEqual(new Set(listRouteNames()));
  });

  test('the audit reports a faulty control', () => {
    render(
      <View accessible>
        <Pressable style={{ width: 44, height: 44 }} onPress={jest.fn()} />
      </View>,
    );

    expect(listControlProblems().map((problem) => problem.split(': ')[1])).toEqual([
      'no control role',
      'no label',
      'not focusable',
      'too short',
      'too narrow',
    ]);
  });

  test('before signing in', async () => {
    const app = await renderApp(await createTestPlatform());

    expect(await auditRoutes(app, SIGNED_OUT_ROUTES)).toEqual(buildCleanAudits(SIGNED_OUT_ROUTES));
  });

  test('on the consent', async () => {
    const app = await renderParticipantApp({
      prepare(store, platform) {
        store.values.set(ACCOUNT, { ...store.values.get(ACCOUNT)!, consents: [] });
        saveEligibility(store.values, ELIGIBLE_ANSWERS);
        serveConsentDocument(platform);
      },
    });

    expect(await auditRoutes(app, CONSENT_ROUTES)).toEqual(buildCleanAudits(CONSENT_ROUTES));
  });

  test('while the history loads', async () => {
    const app = await renderParticipantApp({ prepare: (store) => store.values.delete(IS_HISTORY_READY) });

    expect(await auditRoutes(app, LOADING_ROUTES)).toEqual(buildCleanAudits(LOADING_ROUTES));
  });

  test('during setup', async () => {
    const app = await renderParticipantApp({
      profile: { hasMs: undefined },
      isSetupComplete: false,
    });
    const audits = [];

    for (const buttonNames of Object.values(SETUP_BUTTONS)) {
      audits.push(auditFocusedScreen());
      for (const name of buttonNames) await app.press(name);
    }

    expect(audits).toEqual(buildCleanAudits(SETUP_BUTTONS));
  });

  test('for a participant with history', async () => {
    const app = await renderParticipantApp({
      joinDate: '2027-01-04',
      prepare(store, platform) {
        const surveys = ['04', '05', '06'].map((day) => buildSurveyRecord(`2027-01-${day}`, { fatigue: 7 }));
        saveRecords(store, [...surveys, buildTaskRecord(), buildHealthRecord('vitaminDngml', '2027-01-05', 32)]);
        serveConsentDocument(platform);
      },
    });

    expect(await auditRoutes(app, PARTICIPANT_ROUTES)).toEqual(buildCleanAudits(PARTICIPANT_ROUTES));
  });
});

describe('the survey', () => {
  async function openSurvey() {
    const app = await renderParticipantApp();
    await startSurvey(app);
    return app;
  }

  test('moves the focus to each new question', async () => {
    const app = await openSurvey();
    const focusedTexts = [];

    while (focusedTexts.length < dailySurvey.items.length) {
      await app.advanceClock(FOCUS_DELAY_MS);
      focusedTexts.push(getFocusedText());
      await app.press(/^Skip/);
    }

    expect(focusedTexts).toEqual(dailySurvey.items.map(({ text }) => text));
  });

  test('announces an error', async () => {
    const app = await openSurvey();

    await app.press('Next');
    await app.advanceClock(ANNOUNCEMENT_DELAY_MS);

    expect(getLastAnnouncement()).toBe(screen.getByRole('alert').props.children);
  });

  test('keeps an error on screen', async () => {
    const app = await openSurvey();

    await app.press('Next');
    await app.advanceClock(MS_PER_MINUTE);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('returns to the previous question on the back button', async () => {
      const app = await openSurvey();
      await skipQuestions(app, 1);

      await app.changeDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByRole('adjustable', { name: 'Fatigue' })).toBeOnTheScreen();
    });
  }
});
