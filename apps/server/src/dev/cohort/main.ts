import { resolve } from 'node:path';
import { Command } from 'commander';
import { parsePositiveInteger } from '../../admin/options';
import { parseConfig } from '../../config';
import { assertDatabaseReachable } from '../../database/database';
import { openServices } from '../../services';
import { seedCohort } from './seed-cohort';
import { PLANTED_EFFECTS } from './simulate-participant';

const program = new Command('dev:cohort')
  .description('Adds a synthetic cohort to a database that has published content and no participants.')
  .option('--config <file>', 'read environment variables from this file')
  .option('--participants <count>', 'how many join', parsePositiveInteger, 100)
  .option('--days <count>', 'how long the study has run', parsePositiveInteger, 120)
  .option('--seed <number>', 'the same seed gives the same values', parsePositiveInteger, 1)
  .parse();
const { config, participants, days, seed } = program.opts();

try {
  if (config) process.loadEnvFile(resolve(process.env.INIT_CWD ?? '.', config));
  const services = openServices(parseConfig(process.env));
  await assertDatabaseReachable(services.database);
  await seedCohort(services, { participantCount: participants, dayCount: days, seed });
  await services.database.destroy();
  console.log(`Added ${participants} participants. Planted effects on fatigue: ${JSON.stringify(PLANTED_EFFECTS)}`);
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
