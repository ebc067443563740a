import type { Feature } from '../feature';

export const healthFeature: Feature = { routes: [], jobs: [] };
