import type { Config } from './config';
import { createDatabase, type Database } from './database/database';
import { createFileStore } from './file-store/create-file-store';
import type { FileStore } from './file-store/file-store';
import { createLogger, type Logger } from './logger';

export type Clock = { now(): Date };

/** Everything that a route, a job or an admin command depends on. */
export type Services = { database: Database; fileStore: FileStore; clock: Clock; config: Config; logger: Logger };

/** Creates the production adapters. The caller closes them with `database.destroy()`. */
export function openServices(config: Config): Services {
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    fileStore: createFileStore(config.fileStoreUrl),
    database: createDatabase(config.databaseUrl, { poolSize: config.databasePoolSize, logger }),
  };
}
