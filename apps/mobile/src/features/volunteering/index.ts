import { VolunteerScreen } from './volunteer-screen';

export type { VolunteerRoutes } from './routes';

export const volunteerScreens = { Volunteer: { component: VolunteerScreen } };
