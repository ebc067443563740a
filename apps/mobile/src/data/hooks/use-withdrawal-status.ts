import { PENDING_WITHDRAWALS } from '../session/pending-withdrawals';
import { useValueIn } from './use-local-query';
import { useSessionManager } from './use-session';

/** `sending` is retried until the server confirms; `needsSignIn` is sent when that account next signs in. */
export function useWithdrawalStatus(): 'none' | 'sending' | 'needsSignIn' {
  const withdrawals = useValueIn(useSessionManager().withdrawalValues, PENDING_WITHDRAWALS);
  if (withdrawals.length === 0) return 'none';
  return withdrawals.some((withdrawal) => withdrawal.needsSignIn) ? 'needsSignIn' : 'sending';
}
