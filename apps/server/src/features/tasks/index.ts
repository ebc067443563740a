import type { Feature } from '../feature';

export const tasksFeature: Feature = { routes: [], jobs: [] };
export { rescoreTasks } from './rescore-tasks';
