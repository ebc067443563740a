import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createHealthSample, isSharingEnabled } from '@daymark/contracts';
import { listSharingChanges } from '../../apps/mobile/src/data/account/sharing';
import { saveRecord } from '../../apps/mobile/src/data/records/save-record';
import { disableSharing, enableSharing } from '../../apps/mobile/src/data/sync/sharing-changes';
import { buildSurveyRecord } from '../../apps/mobile/src/testing/record-builders';
import { createApp } from '../../apps/server/src/create-app';
import { openServices } from '../../apps/server/src/services';
import { joinStudy, postConsent } from '../../apps/server/src/testing/build-consent';
import { publishAmendment } from '../../apps/server/src/testing/publish-amendment';
import { runAdminJson } from '../../apps/server/src/testing/test-admin';
import { createTestDatabase } from '../../apps/server/src/testing/test-database';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { startPhone } from './connected-phone';

const STEPS = createHealthSample({ type: 'steps', date: '2027-03-09', value: 5000, source: 'healthKit' });
const EVENT = { eventId: 'e', kind: 'possibleRelapse', date: '2027-03-09', checklist: null };

let server, endpoint, directory, restoredDatabase, restoredServices;
let surveying, refusing, permitting, deleting, withdrawing;

async function joinOnPhone() {
  const participant = await joinStudy(server);
  const phone = await startPhone(endpoint, server.clock.now());
  return { participant, ...phone, ...(await phone.signIn(participant)) };
}

async function saveAndUpload({ store, sync }, record) {
  saveRecord(store, record);
  await sync.run();
}

async function listRestoredRows({ participant }, statement) {
  return (await restoredServices.database.pool.query(statement, [participant.participantId])).rows;
}

async function recordAfterBackup() {
  await saveAndUpload(surveying, buildSurveyRecord('2027-03-10'));
  await saveAndUpload(refusing, { type: 'healthSample', payload: STEPS });
  disableSharing(refusing.store, 'steps');
  await refusing.sync.run();
  await enableSharing(permitting, 'externalResearchers');
  await saveAndUpload(deleting, { type: 'event', payload: { ...EVENT, note: null, isDeleted: true } });
  await publishAmendment(server, { studyId: 'main', requiresReconsent: false });
  await postConsent(server, withdrawing.participant);
  await withdrawing.sync.run();
}

// A backup and a restore take seconds, so the tests share one, each with a participant of its own.
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'daymark-restore-'));
  server = await startTestServer();
  endpoint = { app: server.app };
  [surveying, refusing, permitting, deleting, withdrawing] = await Promise.all(Array.from({ length: 5 }, joinOnPhone));
  await saveAndUpload(surveying, buildSurveyRecord('2027-03-09'));
  await saveAndUpload(deleting, { type: 'event', payload: { ...EVENT, note: 'private', isDeleted: false } });
  await runAdminJson(server, ['backup', 'create', directory]);
  await recordAfterBackup();

  restoredDatabase = await createTestDatabase();
  const config = { ...server.config, databaseUrl: restoredDatabase.url, logLevel: 'silent' };
  restoredServices = { ...openServices(config), clock: server.clock };
  await runAdminJson(restoredServices, ['backup', 'restore', directory]);
  endpoint.app = createApp(restoredServices);
});

afterAll(async () => {
  for (const { sync } of [surveying, refusing, permitting, deleting]) await sync.run();
  await restoredServices.database.destroy();
  await Promise.all([restoredDatabase.drop(), server.stop(), rm(directory, { recursive: true })]);
});

test('a survey newer than the backup comes back, and an older one is not repeated', async () => {
  await surveying.sync.run();

  const statement = 'select date from survey_responses where participant_id = $1 order by date';
  expect(await listRestoredRows(surveying, statement)).toEqual([{ date: '2027-03-09' }, { date: '2027-03-10' }]);
});

test('a refusal to share newer than the backup comes back', async () => {
  await refusing.sync.run();

  const statement = 'select key, is_enabled from sharing_preferences where participant_id = $1';
  expect(await listRestoredRows(refusing, statement)).toEqual([{ key: 'steps', is_enabled: false }]);
});

test('a health value that was shared before that refusal comes back', async () => {
  await refusing.sync.run();

  const statement = 'select value from health_samples where participant_id = $1';
  expect(await listRestoredRows(refusing, statement)).toEqual([{ value: 5000 }]);
});

test('a permission to share newer than the backup is off again on the phone', async () => {
  await permitting.sync.run();

  expect(isSharingEnabled(listSharingChanges(permitting.store), 'externalResearchers')).toBe(false);
});

test('the note of an event deleted after the backup is erased again', async () => {
  await deleting.sync.run();

  const statement = 'select note from events where participant_id = $1';
  expect(await listRestoredRows(deleting, statement)).toEqual([{ note: null }, { note: null }]);
});

test('a withdrawal that names a consent newer than the backup still ends the enrollment', async () => {
  await withdrawing.manager.withdraw('delete');
  await withdrawing.manager.withdrawalSender.run();

  const statement = 'select status from participants where id = $1';
  expect(await listRestoredRows(withdrawing, statement)).toEqual([{ status: 'withdrawn' }]);
});
