import type { SubStudy } from '@daymark/contracts';
import { findActiveConsent, useAccount, useSubStudies } from '../../data';

export function useJoinedSubStudies(): SubStudy[] {
  const account = useAccount();
  return useSubStudies().filter(({ id }) => findActiveConsent(account, id));
}
