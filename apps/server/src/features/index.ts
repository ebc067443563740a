import { accountFeature } from './account';
import { authFeature } from './auth';
import { cleanupFeature } from './cleanup';
import { consentFeature } from './consent';
import { contentFeature } from './content';
import { eventsFeature } from './events';
import { healthFeature } from './health';
import { libraryFeature } from './library';
import { reportsFeature } from './reports';
import { statusFeature } from './status';
import { syncFeature } from './sync';
import { tasksFeature } from './tasks';
import type { Feature } from './feature';

export const FEATURES: Feature[] = [
  statusFeature,
  authFeature,
  accountFeature,
  consentFeature,
  cleanupFeature,
  contentFeature,
  syncFeature,
  tasksFeature,
  libraryFeature,
  healthFeature,
  reportsFeature,
  eventsFeature,
];
