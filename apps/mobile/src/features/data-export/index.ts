import { DataExportScreen } from './data-export-screen';

export type { DataExportRoutes } from './routes';

export const dataExportScreens = { DataExport: { component: DataExportScreen } };
