import type { Route } from '../http/route';
import type { Job } from '../jobs/job';

export type Feature = { routes: Route[]; jobs: Job[] };
