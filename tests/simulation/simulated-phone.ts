import type { SqlJsStatic } from 'sql.js';
import { startSessionManager, type SessionManager } from '../../apps/mobile/src/data/session/session-manager';
import { createFakeDataPlatform } from '../../apps/mobile/src/platform/fakes/create-fake-data-platform';
import type { DataPlatform } from '../../apps/mobile/src/platform/ports/platform';
import { createFaultInjector, type ServerLink } from './simulated-network';

/** Changes how the app's ports behave, to show that the simulation detects a broken queue. */
export type Defect = (platform: DataPlatform) => DataPlatform;

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

type PhoneOptions = { sql: SqlJsStatic; link: ServerLink; now: Date; seed: number; defect?: Defect };

type AppProcess = { isKilled: boolean; manager: SessionManager | null };

/** A phone whose storage outlives the app's process. */
export function createSimulatedPhone({ sql, link, now, seed, defect = (platform) => platform }: PhoneOptions) {
  const device = createFakeDataPlatform({ sql, now, seed, server: { url: 'http://localhost', fetch: link.fetch } });
  const faults = createFaultInjector();
  device.network.interceptor = faults.interceptor;
  let runningProcess: AppProcess = { isKilled: true, manager: null };
  let writeCountUntilKill = Infinity;

  /** Returns ports through which `appProcess` has no further effect once it is killed. */
  function createProcessPlatform(appProcess: AppProcess): DataPlatform {
    function assertRunning() {
      if (appProcess.isKilled) throw new Error('The app was killed');
    }
    function guardWrite<Arguments extends unknown[], Result>(write: (...values: Arguments) => Result) {
      return (...values: Arguments) => {
        assertRunning();
        writeCountUntilKill -= 1;
        if (writeCountUntilKill < 0) {
          writeCountUntilKill = Infinity;
          appProcess.isKilled = true;
        }
        assertRunning();
        return write(...values);
      };
    }
    const { databaseFiles, secureStore } = device;
    return {
      ...device,
      async fetch(url, init) {
        assertRunning();
        return device.fetch(url, init);
      },
      secureStore: {
        get: secureStore.get,
        set: async (key, value) => guardWrite(secureStore.set)(key, value),
        delete: async (key) => guardWrite(secureStore.delete)(key),
      },
      databaseFiles: {
        ...databaseFiles,
        delete: guardWrite(databaseFiles.delete),
        open(name, key) {
          assertRunning();
          const connection = databaseFiles.open(name, key);
          // SQLite rolls back the transaction of a killed process, so a rollback always runs.
          const execute = (statements: string) =>
            statements === 'rollback' ? connection.execute(statements) : guardWrite(connection.execute)(statements);
          return { ...connection, run: guardWrite(connection.run), execute };
        },
      },
    };
  }

  function stopApp() {
    runningProcess.isKilled = true;
    runningProcess.manager?.stop();
    runningProcess.manager = null;
  }

  const getManager = () => (runningProcess.isKilled ? null : runningProcess.manager);

  return {
    device,
    faults,
    getManager,
    getAccount: () => getManager()?.getState().account ?? null,
    killAppAfterWrites(writeCount: number) {
      writeCountUntilKill = writeCount;
    },
    /** Brings the app to the foreground, and launches it if it is not running. A launch can fail. */
    async openApp() {
      if (getManager()) return device.lifecycle.setState('active');
      stopApp();
      const appProcess: AppProcess = { isKilled: false, manager: null };
      runningProcess = appProcess;
      appProcess.manager = await startSessionManager(defect(createProcessPlatform(appProcess))).catch(() => null);
    },
    clearFaults() {
      writeCountUntilKill = Infinity;
      device.databaseFiles.isDiskFull = false;
      faults.clearFaults();
      faults.deliverDelayedResponses();
      device.network.setConnected(true);
    },
    dispose() {
      stopApp();
      device.databaseFiles.listNames().forEach((name) => device.databaseFiles.delete(name));
    },
  };
}
