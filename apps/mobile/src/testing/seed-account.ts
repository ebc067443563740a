import { MAIN_STUDY_ID, type Account, type ConsentRecord, type Profile, type StudyContent } from '@daymark/contracts';
import dailySurvey from '../../../../study-content/surveys/daily/1.json';
import feedbackSurvey from '../../../../study-content/surveys/feedback/1.json';
import type { AccountStore } from '../data/account-store';
import { ACCOUNT } from '../data/account/consent-state';
import { completeSetup, IS_HISTORY_READY } from '../data/account/enrollment-stage';
import { saveProfile } from '../data/account/profile';
import { saveStudyContent } from '../data/account/study-content';
import { dequeueRecord, listPendingRecords } from '../data/records/upload-queue';
import { openAccountStore, saveSession } from '../data/session/session-storage';
import type { DataPlatform } from '../platform/ports/platform';

export const DEFAULT_PROFILE: Partial<Profile> = {
  hasMs: 'yes',
  diagnosisYear: 2016,
  msType: 'RR',
  sex: 'female',
  dominantHand: 'right',
  reminderTime: '19:00',
};

export function buildConsentRecord(overrides: Partial<ConsentRecord> = {}): ConsentRecord {
  const { id = `consent-${overrides.studyId ?? MAIN_STUDY_ID}`, signedDate = '2027-01-11' } = overrides;
  return {
    id,
    participantId: 'participant',
    studyId: MAIN_STUDY_ID,
    version: '1',
    signedName: 'Test Participant',
    signatureUrl: `/consents/${id}/signature`,
    pdfUrl: `/consents/${id}/pdf`,
    signedAt: `${signedDate}T12:00:00.000Z`,
    signedDate,
    emailedAt: `${signedDate}T12:01:00.000Z`,
    emailStatus: 'sent',
    withdrawnAt: null,
    ...overrides,
  };
}

/** Empties the upload queue, as a successful upload does. */
export function markRecordsUploaded(store: AccountStore): void {
  store.database.transact(() => listPendingRecords(store).forEach((record) => dequeueRecord(store, record.id)));
}

export type SeedOptions = {
  /** Defaults to today. */
  joinDate?: string;
  /** Defaults to true. */
  isSetupComplete?: boolean;
  profile?: Partial<Profile>;
  account?: Partial<Account>;
  content?: Partial<StudyContent>;
};

/** Stores an enrolled, signed-in participant on the phone without a server, and returns its store. */
export async function seedAccount(platform: DataPlatform, options: SeedOptions = {}): Promise<AccountStore> {
  const { joinDate = platform.clock.getLocalNow().date, isSetupComplete = true } = options;
  const account: Account = {
    accountId: 'account',
    email: 'participant@example.org',
    hasPassword: true,
    participant: {
      id: 'participant',
      status: 'active',
      birthDate: '1984-04-18',
      createdAt: `${joinDate}T12:00:00.000Z`,
    },
    consents: [buildConsentRecord({ signedDate: joinDate })],
    reconsentStudyIds: [],
    contentRevision: '1',
    ...options.account,
  };
  const content: StudyContent = {
    revision: '1',
    information: { contacts: [], privacyPolicy: [] },
    surveyDefinitions: [dailySurvey, feedbackSurvey],
    subStudies: [],
    ...options.content,
  };
  const store = await openAccountStore(platform, account.accountId);
  store.values.set(ACCOUNT, account);
  store.values.set(IS_HISTORY_READY, true);
  saveStudyContent(store, content, platform.device.appVersion);
  saveProfile(store, { ...DEFAULT_PROFILE, timezone: platform.clock.getTimeZone(), ...options.profile });
  markRecordsUploaded(store);
  if (isSetupComplete) completeSetup(store);
  await saveSession(platform, { accountId: account.accountId, sessionToken: `token-${account.accountId}` });
  return store;
}
