import { AnnouncementsScreen } from './announcements-screen';

export { useAnnouncementRefresh, useUnreadAnnouncementCount } from './announcement-inbox';
export { AnnouncementsButton } from './announcements-button';
export type { AnnouncementRoutes } from './routes';

export const announcementScreens = { Announcements: { component: AnnouncementsScreen } };
