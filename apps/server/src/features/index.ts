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
  contentFeature,
  syncFeature,
  tasksFeature,
  libraryFeature,
  healthFeature,
  reportsFeature,
  eventsFeature,
];
