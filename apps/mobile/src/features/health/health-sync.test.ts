import { createHealthSample, type SharingKey } from '@daymark/contracts';
import { type HealthSampleType, MS_PER_DAY, toLocalDate } from '@daymark/domain';
import { ACCOUNT, countPendingRecords, listRecords, saveRecord, saveRecords } from '../../data';
import type { HealthStoreId } from '../../platform/ports/health-store';
import { createTestPlatform } from '../../testing/create-test-platform';
import { buildTaskRecord } from '../../testing/measurement-builders';
import { markRecordsUploaded, seedAccount } from '../../testing/seed-account';
import { linkHealthStore } from './health-link';
import { listTypeStatuses } from './health-status';
import { synchronizeHealth } from './health-sync';
import { enableWalkWriteBack } from './walk-write-back';

const TODAY = '2027-01-11';

async function createLinkedPhone(storeId: HealthStoreId = 'healthKit') {
  const platform = await createTestPlatform();
  const { healthStore, clock } = platform;
  const store = await seedAccount(platform);
  healthStore.id = storeId;
  await linkHealthStore(store, healthStore);
  return {
    platform,
    store,
    healthStore,
    clock,
    synchronize: () => synchronizeHealth(store, healthStore),
    listValues: (type: HealthSampleType) =>
      listRecords(store, 'healthSample')
        .filter(({ payload }) => payload.type === type)
        .map(({ payload: { date, value } }) => ({ date, value })),
    listReadStartDates: (type: HealthSampleType) =>
      healthStore.reads.filter((read) => read.type === type).map(({ range }) => toLocalDate(range.start)),
    getStatus: (type: HealthSampleType) => listTypeStatuses(store).find((status) => status.type === type)?.status,
    setSharing: (key: SharingKey, isEnabled: boolean, date = TODAY) =>
      saveRecord(store, { type: 'sharingPreference', payload: { key, isEnabled, date } }),
  };
}

describe('reading the health store', () => {
  it('reads 30 days on the first link, the first night in full', async () => {
    const phone = await createLinkedPhone();
    const [start, end] = [new Date('2026-12-12T22:00'), new Date('2026-12-13T06:00')];
    phone.healthStore.generateData({ from: '2026-11-01', to: TODAY });
    phone.healthStore.data.sleepIntervals = [{ start, end, stage: 'asleep' }];

    await phone.synchronize();

    expect(phone.listValues('steps')).toHaveLength(30);
    expect(phone.listValues('sleepMinutes')).toEqual([{ date: '2026-12-13', value: 480 }]);
  });

  it('starts a later read 7 days before the last success', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.data.deviceSteps = [{ date: TODAY, value: 3000 }];
    await phone.synchronize();
    phone.clock.advance(20 * MS_PER_DAY);

    await phone.synchronize();

    expect(phone.listReadStartDates('steps')).toEqual(['2026-12-13', '2027-01-04']);
  });

  it('never adds the steps of a phone and a watch', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.data.deviceSteps = [4000, 6000].map((value) => ({ date: TODAY, value }));

    await phone.synchronize();

    expect(phone.listValues('steps')).toEqual([{ date: TODAY, value: 6000 }]);
  });

  it("keeps a day's highest plausible temperature", async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.data.bodyTemperatures = [36.6, 37.8, 98.6].map((value) => ({ date: TODAY, value }));

    await phone.synchronize();

    expect(phone.listValues('bodyTempC')).toEqual([{ date: TODAY, value: 37.8 }]);
  });

  it("totals a day's vitamin D intake", async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.data.vitaminDIntakes = [0.1, 0.2, 25].map((value) => ({ date: TODAY, value }));

    await phone.synchronize();

    expect(phone.listValues('vitaminDIntakeMcg')).toEqual([{ date: TODAY, value: 25.3 }]);
  });

  it('queues only the values that changed', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.generateData({ from: '2027-01-01', to: TODAY });
    await phone.synchronize();
    markRecordsUploaded(phone.store);
    phone.healthStore.data.deviceSteps.push({ date: '2027-01-09', value: 30_000 });

    await phone.synchronize();

    expect(countPendingRecords(phone.store)).toBe(1);
  });

  it.each([
    { expectedStatus: 'failed', fault: { isLocked: true } },
    { expectedStatus: 'noDataFound', fault: { deniedPermissions: new Set(['steps']) } },
  ])('keeps stored history when a read ends as $expectedStatus', async ({ expectedStatus, fault }) => {
    const phone = await createLinkedPhone();
    phone.healthStore.data.deviceSteps = [{ date: TODAY, value: 3000 }];
    await phone.synchronize();
    Object.assign(phone.healthStore, fault);

    await phone.synchronize();

    expect(phone.getStatus('steps')).toBe(expectedStatus);
    expect(phone.listValues('steps')).toEqual([{ date: TODAY, value: 3000 }]);
  });

  it('reads the full 30 days once HealthKit access is allowed after a denial', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.generateData({ from: '2026-11-01', to: TODAY });
    phone.healthStore.deniedPermissions.add('steps');
    await phone.synchronize();
    phone.healthStore.deniedPermissions.clear();

    await phone.synchronize();

    expect(phone.listValues('steps')).toHaveLength(30);
  });

  it.each([
    { behavior: 'keeps a finished day', date: '2027-01-10', expectedValue: 3000 },
    { behavior: 'replaces an unfinished day', date: TODAY, expectedValue: 5000 },
  ])('$behavior that was read in another time zone', async ({ date, expectedValue }) => {
    const phone = await createLinkedPhone('healthConnect');
    await phone.synchronize();
    const sample = createHealthSample({ type: 'steps', date, value: 3000, source: 'healthConnect' });
    saveRecord(phone.store, { type: 'healthSample', payload: { ...sample, start: `${date}T00:00:00.000Z` } });
    phone.healthStore.data.deviceSteps = [{ date, value: 5000 }];

    await phone.synchronize();

    expect(phone.listValues('steps')).toEqual([{ date, value: expectedValue }]);
  });

  it('shows a linked type as not requested after HealthKit has forgotten the request', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.requestedPermissions.clear();

    await phone.synchronize();

    expect(phone.getStatus('steps')).toBe('notRequested');
  });

  it('does not read a type that Health Connect denies', async () => {
    const phone = await createLinkedPhone('healthConnect');
    phone.healthStore.deniedPermissions.add('sleepMinutes');

    await phone.synchronize();

    expect(phone.healthStore.reads.map(({ type }) => type)).toEqual(['steps', 'bodyTempC', 'vitaminDIntakeMcg']);
  });

  it('reads nothing for a second account on the same phone', async () => {
    const { platform, healthStore } = await createLinkedPhone();
    const secondStore = await seedAccount(platform, { account: { accountId: 'second' } });

    await synchronizeHealth(secondStore, healthStore);

    expect(healthStore.reads).toEqual([]);
  });

  it('does not read a type whose sharing is off', async () => {
    const phone = await createLinkedPhone();
    phone.setSharing('steps', false);

    await phone.synchronize();

    expect(phone.listReadStartDates('steps')).toEqual([]);
  });

  it('reads around the dates on which sharing was off', async () => {
    const phone = await createLinkedPhone();
    phone.setSharing('steps', false, '2027-01-03');
    phone.setSharing('steps', true, '2027-01-08');

    await phone.synchronize();

    expect(phone.healthStore.reads.filter(({ type }) => type === 'steps').map(({ range }) => range)).toEqual([
      { start: new Date('2026-12-13T00:00'), end: new Date('2027-01-03T00:00') },
      { start: new Date('2027-01-09T00:00'), end: new Date('2027-01-12T00:00') },
    ]);
  });

  it('discards a read during which sharing was turned off', async () => {
    const phone = await createLinkedPhone();
    phone.healthStore.readDailySteps = async () => {
      phone.setSharing('steps', false);
      return [{ date: '2027-01-10', value: 3000 }];
    };

    await phone.synchronize();

    expect(phone.listValues('steps')).toEqual([]);
  });

  it('reads nothing while an amended consent awaits a signature', async () => {
    const { store, healthStore, synchronize } = await createLinkedPhone();
    store.values.set(ACCOUNT, { ...store.values.get(ACCOUNT)!, reconsentStudyIds: ['main'] });

    await synchronize();

    expect(healthStore.reads).toEqual([]);
  });
});

describe('writing walks back', () => {
  async function createWritingPhone() {
    const phone = await createLinkedPhone();
    await enableWalkWriteBack(phone.store, phone.healthStore);
    return phone;
  }

  it('writes the steps and duration of a valid walk once, even from overlapping runs', async () => {
    const { store, healthStore, synchronize } = await createWritingPhone();
    const record = saveRecord(store, buildTaskRecord());

    await Promise.all([synchronize(), synchronize()]);

    expect(healthStore.writtenWalks).toEqual([
      { id: record?.id, stepCount: 40, start: new Date('2027-01-11T15:00:00Z'), end: new Date('2027-01-11T15:00:25Z') },
    ]);
  });

  it('writes no invalid walk, other task or walk from before the permission', async () => {
    const { store, healthStore, synchronize } = await createWritingPhone();
    saveRecords(store, [
      buildTaskRecord({ valid: false, invalidReason: 'tooFewSteps' }),
      buildTaskRecord({ taskType: 'memory' }),
      buildTaskRecord({ date: '2027-01-10', startedAt: '2027-01-10T15:00:00.000Z' }),
    ]);

    await synchronize();

    expect(healthStore.writtenWalks).toEqual([]);
  });

  it('writes nothing on the permission to read alone', async () => {
    const { store, healthStore, synchronize } = await createLinkedPhone();
    saveRecord(store, buildTaskRecord());

    await synchronize();

    expect(healthStore.writtenWalks).toEqual([]);
  });

  it('never writes a walk that was taken while writing was off', async () => {
    const phone = await createWritingPhone();
    phone.setSharing('walkWriteBack', false);
    saveRecord(phone.store, buildTaskRecord());
    await phone.synchronize();
    phone.setSharing('walkWriteBack', true);

    await phone.synchronize();

    expect(phone.healthStore.writtenWalks).toEqual([]);
  });

  it('tries a failed write again', async () => {
    const { store, healthStore, synchronize } = await createWritingPhone();
    saveRecord(store, buildTaskRecord());
    healthStore.isLocked = true;
    await synchronize();
    healthStore.isLocked = false;

    await synchronize();

    expect(healthStore.writtenWalks).toHaveLength(1);
  });
});
