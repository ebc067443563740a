import { parseConfig } from '../config';
import { assertDatabaseReachable } from '../database/database';
import { openServices, type Services } from '../services';
import { runAdmin } from './program';

const openedServices: Services[] = [];

process.exitCode = await runAdmin(process.argv.slice(2), {
  async openServices(configPath) {
    if (configPath !== undefined) process.loadEnvFile(configPath);
    const services = openServices(parseConfig(process.env));
    openedServices.push(services);
    await assertDatabaseReachable(services.database);
    return services;
  },
  // npm runs scripts in the repository's root, and sets INIT_CWD to where it was called.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  stdout: process.stdout,
  stderr: process.stderr,
});
for (const { database } of openedServices) await database.destroy();
