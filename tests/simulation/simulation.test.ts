import type { SqlDatabase } from '../../apps/mobile/src/platform/ports/sql-database';
import { runSimulation } from './run-simulation';
import type { Defect } from './simulated-phone';

const SEED = 1;
const HISTORY_COUNT = 40;
const MAXIMUM_DEFECT_HISTORY_COUNT = 300;

function changeConnection(change: (connection: SqlDatabase) => Partial<SqlDatabase>): Defect {
  return (platform) => ({
    ...platform,
    databaseFiles: {
      ...platform.databaseFiles,
      open(name, key) {
        const connection = platform.databaseFiles.open(name, key);
        return { ...connection, ...change(connection) };
      },
    },
  });
}

const skipTransactions = changeConnection(({ execute }) => ({
  execute: (statements) => (/^(begin immediate|commit|rollback)$/.test(statements) ? undefined : execute(statements)),
}));

const dequeueEveryEntry = changeConnection(({ run }) => ({
  run: (statement, parameters) => run(statement.replace('delete from upload_queue where', '$& true or'), parameters),
}));

const acceptUnansweredUploads: Defect = (platform) => ({
  ...platform,
  fetch: (url, init) =>
    platform.fetch(url, init).catch((error) => {
      if (!url.endsWith('/sync') || init.method !== 'POST') throw error;
      return Response.json({
        results: JSON.parse(init.body as string).records.map(({ id }) => ({ id, status: 'accepted' })),
      });
    }),
});

test('no history loses, duplicates or misattributes a saved record', async () => {
  const { savedRecordCount } = await runSimulation({ seed: SEED, historyCount: HISTORY_COUNT });

  expect(savedRecordCount).toBeGreaterThan(HISTORY_COUNT);
});

test.each([
  ['writes a record and its queue entry without a transaction', skipTransactions],
  ['removes every queue entry on any status', dequeueEveryEntry],
  ['treats an unanswered upload as accepted', acceptUnansweredUploads],
])('the simulation detects a queue that %s', async (_description, defect) => {
  const simulation = runSimulation({ seed: SEED, historyCount: MAXIMUM_DEFECT_HISTORY_COUNT, defect });

  await expect(simulation).rejects.toThrow(/not on the server exactly once|deep-equal|deeply equal/);
});
