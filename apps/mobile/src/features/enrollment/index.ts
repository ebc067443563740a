export type { EnrollmentRoutes } from './routes';
export const profileScreens = {};
export function EnrollmentNavigator(): null {
  return null;
}
