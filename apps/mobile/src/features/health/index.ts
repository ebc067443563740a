export type { HealthRoutes } from './routes';
export const healthScreens = {};
export function useHealthSync(): void {}
