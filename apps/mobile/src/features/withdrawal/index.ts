import { WithdrawScreen } from './withdraw-screen';

export type { WithdrawalRoutes } from './routes';

export const withdrawalScreens = { Withdraw: { component: WithdrawScreen } };
