import { MAXIMUM_UPLOAD_RECORD_COUNT, type Profile, type RecordEnvelope } from '@daymark/contracts';
import { addDays, getStartOfDay, getTrailingRange, toLocalDate } from '@daymark/domain';
import { buildDemoHistory } from '../../apps/server/src/dev/history';
import { enrollParticipant, type TestParticipant } from '../../apps/server/src/testing/enroll-participant';
import { buildRecord, uploadTestRecords } from '../../apps/server/src/testing/test-records';
import type { TestServer } from '../../apps/server/src/testing/test-server';
import type { StartingAccount } from './scenario';

export const TIME_ZONE = 'America/New_York';
export const PARTICIPANT_EMAIL = 'participant@example.org';

const DEMO_DAY_COUNT = 120;
const COMMON_PROFILE = { sex: 'female', dominantHand: 'right', reminderTime: '19:00', timezone: TIME_ZONE } as const;
const PROFILES: Record<'new' | 'comparison', Profile> = {
  new: { ...COMMON_PROFILE, hasMs: 'yes', diagnosisYear: 2019, msType: 'RR' },
  comparison: { ...COMMON_PROFILE, hasMs: 'no', diagnosisYear: null, msType: null },
};

async function uploadRecords(server: TestServer, participant: TestParticipant, records: RecordEnvelope[]) {
  for (let index = 0; index < records.length; index += MAXIMUM_UPLOAD_RECORD_COUNT) {
    const results = await uploadTestRecords(
      server,
      participant,
      records.slice(index, index + MAXIMUM_UPLOAD_RECORD_COUNT),
    );
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`POST /sync rejected a record: ${JSON.stringify(rejection)}`);
  }
}

export async function createStartingAccount(
  server: TestServer,
  account: StartingAccount,
): Promise<TestParticipant | null> {
  if (account === 'signedOut') return null;
  const now = server.clock.now();
  const demoRange = getTrailingRange(addDays(toLocalDate(now), -1), DEMO_DAY_COUNT);
  const signedAt = getStartOfDay(account === 'demo' ? demoRange.from : toLocalDate(now));
  const participant = await enrollParticipant(server, { email: PARTICIPANT_EMAIL, signedAt });
  const { consentVersion } = participant;
  const records =
    account === 'demo'
      ? buildDemoHistory(demoRange, consentVersion)
      : Object.entries(PROFILES[account]).map(([field, value]) =>
          buildRecord('profileField', { field, value }, { recordedAt: now.toISOString(), consentVersion }),
        );
  await uploadRecords(server, participant, records);
  return participant;
}
