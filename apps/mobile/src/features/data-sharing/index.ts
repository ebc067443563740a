import { DataSharingScreen } from './data-sharing-screen';

export type { DataSharingRoutes } from './routes';

export const dataSharingScreens = { DataSharing: { component: DataSharingScreen } };
