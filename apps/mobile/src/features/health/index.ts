import { HealthScreen } from './health-screen';
import { LabResultScreen } from './lab-result-screen';

export { HealthPermissionStep } from './health-permission-step';
export type { HealthRoutes } from './routes';
export { useHealthSync } from './use-health-sync';

export const healthScreens = { Health: { component: HealthScreen }, LabResult: { component: LabResultScreen } };
