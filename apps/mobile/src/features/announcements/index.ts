export type { AnnouncementRoutes } from './routes';
export const announcementScreens = {};
export function AnnouncementsButton(): null {
  return null;
}
export function useAnnouncementRefresh(): void {}
