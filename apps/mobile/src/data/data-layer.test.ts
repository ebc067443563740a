import { MS_PER_DAY, MS_PER_MINUTE } from '@daymark/domain';
import { createTestPlatform } from '../testing/create-test-platform';
import { buildSurveyRecord } from '../testing/record-builders';
import { markRecordsUploaded, seedAccount } from '../testing/seed-account';
import { getProfile, saveProfile } from './account/profile';
import { listSurveyDefinitions, saveStudyContent, STUDY_CONTENT } from './account/study-content';
import { createApiClient } from './api/api-client';
import { NetworkError } from './api/api-errors';
import { defineStoredValue } from './database/value-store';
import { listRecords } from './records/record-repository';
import { saveRecord } from './records/save-record';
import {
  countPendingRecords,
  listPendingRecords,
  listRejectedRecords,
  markRecordRejected,
  requeueRejectedRecords,
} from './records/upload-queue';
import { startSessionManager } from './session/session-manager';
import { openAccountStore } from './session/session-storage';
import { downloadChanges } from './sync/download';
import { createRetryingRunner } from './sync/retrying-runner';
import { uploadPendingRecords } from './sync/upload';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function createPhone() {
  const platform = await createTestPlatform();
  const store = await seedAccount(platform);
  const respondWith = (getResponse) => (platform.network.interceptor = async (request) => getResponse(request));
  return { platform, store, api: createApiClient(platform), respondWith };
}

function buildPage(records, databaseEpoch = 'first') {
  return Response.json({ records, cursor: 'next', hasMore: false, databaseEpoch });
}

function buildReminderEdit(value) {
  const envelope = { recordedAt: '2027-01-11T14:00:00.000Z', timeZone: 'America/New_York', consentVersion: '1' };
  return { ...envelope, id: 'otherPhoneEdit', type: 'profileField', payload: { field: 'reminderTime', value } };
}

describe('saving', () => {
  test('a failed queue write leaves no record', async () => {
    const { platform, store } = await createPhone();
    platform.databaseFiles.beforeWrite = (statement) => expect(statement).not.toContain('upload_queue');

    expect(() => saveRecord(store, buildSurveyRecord('2027-01-11'))).toThrow();

    expect(listRecords(store, 'surveyResponse')).toEqual([]);
  });

  test('a second survey for one date is not queued', async () => {
    const { store } = await createPhone();

    saveRecord(store, buildSurveyRecord('2027-01-11'));
    saveRecord(store, buildSurveyRecord('2027-01-11'));

    expect(countPendingRecords(store)).toBe(1);
  });

  test('a live query keeps its result across a write to another topic', async () => {
    const { store } = await createPhone();
    const getSurveys = store.database.createLiveQuery(() => listRecords(store, 'surveyResponse'));
    const firstResult = getSurveys();

    saveProfile(store, { reminderTime: '08:00' });

    expect(getSurveys()).toBe(firstResult);
  });

  test('a survey version with an unknown item type is left out', async () => {
    const { store } = await createPhone();
    const [version1] = listSurveyDefinitions(store, 'daily');
    const version2 = { ...version1, version: 2, items: [{ ...version1.items[0], type: 'bodyMap' }] };

    saveStudyContent(store, { ...store.values.get(STUDY_CONTENT), surveyDefinitions: [version1, version2] }, '0.1.0');

    expect(listSurveyDefinitions(store, 'daily')).toEqual([version1]);
  });
});

describe('upload', () => {
  test.each([
    ['a captive portal’s page', () => new Response('<html>Sign in to Wi-Fi</html>')],
    ['a proxy’s 401', () => new Response('Unauthorized', { status: 401 })],
    ['a status for another record', () => Response.json({ results: [{ id: 'other', status: 'accepted' }] })],
  ])('%s leaves the record pending', async (_name, getResponse) => {
    const { store, api, respondWith } = await createPhone();
    saveRecord(store, buildSurveyRecord('2027-01-11'));
    respondWith(getResponse);

    await expect(uploadPendingRecords(store, api)).rejects.toThrow(NetworkError);

    expect(countPendingRecords(store)).toBe(1);
  });

  test('a rejected record is kept with its reason and is no longer pending', async () => {
    const { store, api, respondWith } = await createPhone();
    const record = saveRecord(store, buildSurveyRecord('2027-01-11'));
    const error = { code: 'outsideConsent', message: 'Recorded outside your consent.' };
    respondWith(() => Response.json({ results: [{ id: record.id, status: 'rejected', error }] }));

    await uploadPendingRecords(store, api);

    expect([listRejectedRecords(store), countPendingRecords(store)]).toEqual([[{ record, error }], 0]);
  });

  test('a rejected edit is not sent again after a newer edit has replaced it', async () => {
    const { store } = await createPhone();
    saveProfile(store, { reminderTime: '08:00' });
    markRecordRejected(store, listPendingRecords(store)[0].id, { code: 'outsideConsent', message: '' });
    saveProfile(store, { reminderTime: '21:00' });
    markRecordsUploaded(store);

    requeueRejectedRecords(store);

    expect(listPendingRecords(store)).toEqual([]);
  });

  test('a request that gets no response times out', async () => {
    const { platform, store, api, respondWith } = await createPhone();
    saveRecord(store, buildSurveyRecord('2027-01-11'));
    respondWith(() => new Promise(() => {}));

    const upload = uploadPendingRecords(store, api);
    platform.clock.advance(MS_PER_MINUTE);

    await expect(upload).rejects.toThrow(NetworkError);
  });

  test('retries wait 1, 5, then 30 minutes without end', async () => {
    const { platform } = await createPhone();
    const attemptMinutes = [];
    const runner = createRetryingRunner(platform, async () => {
      attemptMinutes.push(platform.clock.getMonotonicMs() / MS_PER_MINUTE);
      throw new NetworkError('offline');
    });

    await runner.run();
    for (let minute = 0; minute < 100; minute += 1) {
      platform.clock.advance(MS_PER_MINUTE);
      await flushPromises();
    }

    expect(attemptMinutes).toEqual([0, 1, 6, 36, 66, 96]);
  });
});

describe('download', () => {
  test('a page that takes a minute still arrives', async () => {
    const { platform, store, api, respondWith } = await createPhone();
    respondWith(() => {
      platform.clock.advance(MS_PER_MINUTE);
      return buildPage([buildReminderEdit('21:00')]);
    });

    await downloadChanges(store, api, '0.1.0');

    expect(getProfile(store).reminderTime).toBe('21:00');
  });

  test('it does not overwrite a pending edit', async () => {
    const { store, api, respondWith } = await createPhone();
    saveProfile(store, { reminderTime: '08:00' });
    respondWith(() => buildPage([buildReminderEdit('21:00')]));

    await downloadChanges(store, api, '0.1.0');

    expect(getProfile(store).reminderTime).toBe('08:00');
  });

  test('a later edit from another phone replaces an edit whose response was lost', async () => {
    const { store, api, respondWith } = await createPhone();
    saveProfile(store, { reminderTime: '08:00' });
    respondWith(() => buildPage([...listPendingRecords(store), buildReminderEdit('21:00')]));

    await downloadChanges(store, api, '0.1.0');

    expect(getProfile(store).reminderTime).toBe('21:00');
  });

  test('a new databaseEpoch queues uploaded records again', async () => {
    const { store, api, respondWith } = await createPhone();
    const edit = buildReminderEdit('21:00');
    respondWith(() => buildPage([edit]));
    await downloadChanges(store, api, '0.1.0');
    respondWith(() => buildPage([], 'restored'));

    await downloadChanges(store, api, '0.1.0');

    expect(listPendingRecords(store)).toContainEqual(edit);
  });

  test('an app update downloads again after a record of an unknown type was skipped', async () => {
    const { platform, store, api, respondWith } = await createPhone();
    respondWith(() => buildPage([{ ...buildReminderEdit('21:00'), type: 'futureType' }]));
    await downloadChanges(store, api, '0.1.0');
    const fetchSpy = jest.spyOn(platform, 'fetch');

    await downloadChanges(store, api, '0.2.0');

    expect(fetchSpy.mock.calls[0][0]).not.toContain('cursor');
  });
});

describe('storage', () => {
  test('a database whose key is lost is set aside', async () => {
    const { platform } = await createPhone();
    platform.secureStore.values.delete('database-key.account-account');

    await openAccountStore(platform, 'account');

    expect(platform.databaseFiles.listNames()).toEqual([expect.stringContaining('-unreadable-'), 'account-account']);
  });

  test('a token that survives a reinstall does not sign in', async () => {
    const { platform } = await createPhone();
    platform.databaseFiles.delete('account-account');

    const manager = await startSessionManager(platform);

    expect(manager.getState().account).toBeNull();
  });

  test('an enrollment is deleted 24 hours after it began', async () => {
    const platform = await createTestPlatform();
    const birthDate = defineStoredValue('birthDate', null);
    (await startSessionManager(platform)).enrollmentValues.set(birthDate, '1984-04-18');
    platform.clock.advance(MS_PER_DAY);

    const manager = await startSessionManager(platform);

    expect(manager.enrollmentValues.get(birthDate)).toBeNull();
  });

  test('an enrollment begun under a clock that was a year ahead is deleted once the clock is corrected', async () => {
    const platform = await createTestPlatform({ now: '2028-01-11T14:00:00.000Z' });
    const birthDate = defineStoredValue('birthDate', null);
    (await startSessionManager(platform)).enrollmentValues.set(birthDate, '1984-04-18');
    platform.clock.setNow('2027-01-11T14:00:00.000Z');

    const manager = await startSessionManager(platform);

    expect(manager.enrollmentValues.get(birthDate)).toBeNull();
  });
});
