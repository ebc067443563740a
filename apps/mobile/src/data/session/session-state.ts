import type { Session } from '@daymark/contracts';
import { atom } from 'jotai/vanilla';
import type { AccountStore } from '../account-store';
import type { ApiClient } from '../api/api-client';
import type { RetryingRunner } from '../sync/retrying-runner';

export type SignedInAccount = { session: Session; store: AccountStore; api: ApiClient; sync: RetryingRunner };

export type SignOutReason = 'signedOut' | 'sessionExpired' | 'withdrawn' | 'accountDeleted';

export type SessionState = {
  account: SignedInAccount | null;
  /** Why the last session ended, since this launch. */
  signOutReason: SignOutReason | null;
};

export const sessionStateAtom = atom<SessionState>({ account: null, signOutReason: null });
