export type { EventRoutes } from './routes';
export const eventScreens = {};
