import { readFileSync } from 'node:fs';
import { RECORD_TYPES } from '@daymark/contracts';
import { screen } from '@testing-library/react-native';
import expected from '../../../../../tests/fixtures/0.1.0/expected.json';
import { createTestPlatform, renderApp } from '../../testing';
import { listAllRecords } from '../records/record-repository';
import { attachRawEvents, listPendingRecords, listRejectedRecords } from '../records/upload-queue';
import { openAccountStore, saveSession } from '../session/session-storage';
import { openEncryptedDatabase } from './encrypted-database';
import { createValueStore } from './value-store';

const DATABASE_KEY = '0'.repeat(64);
const DATABASE_NAMES = {
  account: `account-${expected.session.accountId}`,
  enrollment: 'enrollment',
  withdrawals: 'withdrawals',
};

/** Returns a phone with the databases as 0.1.0 left them. */
async function createFixturePhone() {
  const platform = await createTestPlatform({ now: expected.now });
  for (const [fixtureName, databaseName] of Object.entries(DATABASE_NAMES)) {
    await platform.secureStore.set(`database-key.${databaseName}`, DATABASE_KEY);
    const statements = readFileSync(`tests/fixtures/0.1.0/phone-${fixtureName}.sql`, 'utf8');
    platform.databaseFiles.open(databaseName, DATABASE_KEY).execute(statements);
  }
  await saveSession(platform, expected.session);
  return platform;
}

const openFixtureStore = async () => openAccountStore(await createFixturePhone(), expected.session.accountId);

describe('the migrated databases of 0.1.0', () => {
  test('have the schema of a new database', async () => {
    const platform = await createFixturePhone();
    const readSchema = async (name) =>
      (await openEncryptedDatabase(platform, name)).read('schema', 'select sql from sqlite_master order by name');

    expect(await readSchema(DATABASE_NAMES.account)).toEqual(await readSchema('new'));
  });

  test('keep every record', async () => {
    expect(listAllRecords(await openFixtureStore())).toEqual(expected.phone.records);
  });

  test('hold only payloads that the current schemas accept', async () => {
    const records = listAllRecords(await openFixtureStore());

    expect(records.filter(({ type, payload }) => !RECORD_TYPES[type].payloadSchema.safeParse(payload).success)).toEqual(
      [],
    );
  });

  test('keep the pending records, with their raw events', async () => {
    const store = await openFixtureStore();

    expect(listPendingRecords(store).map((record) => attachRawEvents(store, record))).toEqual(
      expected.phone.pendingRecords,
    );
  });

  test('keep the rejected record, with its reason', async () => {
    expect(listRejectedRecords(await openFixtureStore())).toEqual(expected.phone.rejectedRecords);
  });

  test.each(Object.entries(DATABASE_NAMES))('keep the stored values of %s', async (fixtureName, databaseName) => {
    const platform = await createFixturePhone();

    const values = createValueStore(await openEncryptedDatabase(platform, databaseName), platform.clock);

    const names = values.listEntries().map(({ definition }) => definition.name);
    expect(names.sort()).toEqual(expected.phone.valueNames[fixtureName]);
  });

  test('let the app resume the survey draft', async () => {
    const app = await renderApp(await createFixturePhone());

    await app.press('Continue today’s survey');

    expect(screen.getByRole('adjustable', { name: 'Brain fog' })).toHaveAccessibilityValue({ now: 8 });
  });
});
