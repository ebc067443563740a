export type { MoreRoutes } from './routes';
export const moreScreens = {};
export function MoreScreen(): null {
  return null;
}
export function PrivacyPolicyScreen(): null {
  return null;
}
