import { createHealthSample, type HealthSample } from '@daymark/contracts';
import { addDays } from '@daymark/domain';
import { enrollParticipant } from '../../testing/enroll-participant';
import { buildRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const LAB_RESULT = { type: 'vitaminDngml', value: 31.5, source: 'labResult' } as const;

function buildSampleRecord(overrides: Partial<HealthSample> = {}) {
  const sample = createHealthSample({ type: 'steps', date: '2027-03-10', value: 3000, source: 'healthKit' });
  return buildRecord('healthSample', { ...sample, ...overrides });
}

function buildStepSharingRecord(isEnabled: boolean, date: string) {
  return buildRecord('sharingPreference', { key: 'steps', isEnabled, date });
}

async function uploadAsNewParticipant(records: unknown[]) {
  const results = await uploadTestRecords(server, await enrollParticipant(server), records);
  return results.map(({ status, error }) => error?.code ?? status);
}

describe('health sample upload', () => {
  it('downloads a sample as it was uploaded', async () => {
    const participant = await enrollParticipant(server);
    const record = buildSampleRecord({ type: 'bodyTempC', value: 36.72 });

    await uploadTestRecords(server, participant, [record]);

    expect(await downloadTestRecords(server, participant)).toEqual([record]);
  });

  it('keeps the newer total last when an older edit is sent again', async () => {
    const participant = await enrollParticipant(server);
    const [olderEdit, newerEdit] = [buildSampleRecord({ value: 3000 }), buildSampleRecord({ value: 5000 })];

    await uploadTestRecords(server, participant, [olderEdit, newerEdit]);
    await uploadTestRecords(server, participant, [olderEdit]);

    expect((await downloadTestRecords(server, participant)).at(-1)).toEqual(newerEdit);
  });

  it('accepts a batch of 500', async () => {
    const records = Array.from({ length: 500 }, (_, index) =>
      buildSampleRecord({ date: addDays('2027-03-10', -index) }),
    );

    expect(await uploadAsNewParticipant(records)).toEqual(Array(500).fill('accepted'));
  });

  it('accepts the deletion of a lab result', async () => {
    const records = [buildSampleRecord(LAB_RESULT), buildSampleRecord({ ...LAB_RESULT, isDeleted: true })];

    expect(await uploadAsNewParticipant(records)).toEqual(['accepted', 'accepted']);
  });

  it.each<Partial<HealthSample>>([
    { value: -1 },
    { type: 'bodyTempC', value: 98.6 },
    { type: 'sleepMinutes', value: 0 },
    { type: 'vitaminDngml', value: 30 },
    { isDeleted: true },
  ])('rejects %j', async (overrides) => {
    expect(await uploadAsNewParticipant([buildSampleRecord(overrides)])).toEqual(['invalidRecord']);
  });

  it('rejects only the type whose sharing is off', async () => {
    const records = [
      buildStepSharingRecord(false, '2027-03-10'),
      buildSampleRecord({ date: '2027-03-01' }),
      buildSampleRecord({ type: 'sleepMinutes', value: 420 }),
    ];

    expect(await uploadAsNewParticipant(records)).toEqual(['accepted', 'sharingDisabled', 'accepted']);
  });

  it('still rejects a value dated while sharing was off after it is turned on again', async () => {
    const records = [
      buildStepSharingRecord(false, '2027-03-03'),
      buildStepSharingRecord(true, '2027-03-06'),
      ...['2027-03-02', '2027-03-04', '2027-03-07'].map((date) => buildSampleRecord({ date })),
    ];

    expect((await uploadAsNewParticipant(records)).slice(2)).toEqual(['accepted', 'sharingDisabled', 'accepted']);
  });
});
