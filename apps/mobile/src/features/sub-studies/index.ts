export type { SubStudyRoutes } from './routes';
export const subStudyScreens = {};
export function SubStudyCards(): null {
  return null;
}
export function ReconsentCard(): null {
  return null;
}
