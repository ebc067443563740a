import { EditProfileScreen } from './profile/edit-profile-screen';

export { EnrollmentNavigator } from './enrollment-navigator';
export type { EnrollmentRoutes } from './routes';

export const profileScreens = { EditProfile: { component: EditProfileScreen } };
