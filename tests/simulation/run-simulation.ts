import { MS_PER_MINUTE } from '@daymark/domain';
import fc from 'fast-check';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { enrollParticipant } from '../../apps/server/src/testing/enroll-participant';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server';
import { checkOutcome } from './check-outcome';
import { historyArbitrary, type Action } from './history';
import { performAction } from './perform-action';
import { createServerLink } from './simulated-network';
import { createSimulatedPhone, type Defect } from './simulated-phone';
import { signIn, type SimulationState } from './simulation-state';

type Environment = { server: TestServer; sql: SqlJsStatic; defect?: Defect };

/** Both phones start signed in to the first account. Returns the number of records that were shown as saved. */
async function runHistory({ server, sql, defect }: Environment, actions: Action[]): Promise<number> {
  const link = createServerLink(server);
  server.clock.set(new Date(server.clock.now().getTime() + MS_PER_MINUTE));
  const state: SimulationState = {
    server,
    link,
    phones: [1, 2].map((seed) => createSimulatedPhone({ sql, link, seed, defect, now: server.clock.now() })),
    participants: [await enrollParticipant(server), await enrollParticipant(server)],
    savedRecords: [],
    withdrawingAccountIds: new Set(),
    stepRefusingAccountIds: new Set(),
  };
  try {
    for (const phone of state.phones) {
      await phone.openApp();
      await signIn(state, phone, state.participants[0]!.accountId);
      await link.waitUntilIdle();
    }
    for (const action of actions) {
      await performAction(state, action);
      await link.waitUntilIdle();
    }
    await checkOutcome(state);
    return state.savedRecords.length;
  } finally {
    await link.waitUntilIdle();
    state.phones.forEach((phone) => phone.dispose());
  }
}

type SimulationOptions = { seed: number; historyCount: number; defect?: Defect };

/** Runs generated histories on a new server. Rejects with the shortest failing history that it finds. */
export async function runSimulation({ seed, historyCount, defect }: SimulationOptions) {
  const environment = { server: await startTestServer(), sql: await initSqlJs(), defect };
  const totals = { actionCount: 0, savedRecordCount: 0 };
  try {
    const property = fc.asyncProperty(historyArbitrary, async (actions) => {
      totals.savedRecordCount += await runHistory(environment, actions);
      totals.actionCount += actions.length;
    });
    await fc.assert(property, {
      seed,
      numRuns: historyCount,
      endOnFailure: defect !== undefined,
      includeErrorInReport: true,
    });
    return totals;
  } finally {
    await environment.server.stop();
  }
}
