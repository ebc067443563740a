import type { MiddlewareHandler } from 'hono';
import type { Config } from './config';
import { createApp } from './create-app';
import { assertDatabaseReachable } from './database/database';
import { migrateDatabase } from './database/migrate';
import { startListener } from './http/listen';
import { startJobWorker } from './jobs/worker';
import { openServices, type Services } from './services';

export type RunningServer = {
  url: string;
  services: Services;
  /** Finishes the requests and jobs in progress, then closes the database. */
  stop(): Promise<void>;
};

/** Migrates the database, then starts the API and the job worker. */
export async function startServer(
  config: Config,
  { middleware }: { middleware?: MiddlewareHandler[] } = {},
): Promise<RunningServer> {
  const services = openServices(config);
  await assertDatabaseReachable(services.database);
  await migrateDatabase(services.database);
  const listener = await startListener(createApp(services, middleware), config);
  const jobWorker = await startJobWorker(services);
  return {
    url: listener.url,
    services,
    async stop() {
      await Promise.all([listener.close(), jobWorker.stop()]);
      await services.database.destroy();
    },
  };
}
