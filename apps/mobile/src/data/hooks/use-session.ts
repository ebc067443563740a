import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { AccountStore } from '../account-store';
import { getEnrollmentStage, type EnrollmentStage } from '../account/enrollment-stage';
import type { ApiClient } from '../api/api-client';
import type { ValueStore } from '../database/value-store';
import type { SessionManager } from '../session/session-manager';
import type { SessionState, SignedInAccount } from '../session/session-state';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** The account that the mounted screens belong to. They are unmounted when it changes. */
export const SignedInAccountContext = createContext<SignedInAccount | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager requires a SessionManagerContext provider');
  return manager;
}

export function useSessionState(): SessionState {
  const manager = useSessionManager();
  return useSyncExternalStore(manager.subscribe, manager.getState);
}

export function useSignedInAccount(): SignedInAccount {
  const account = useContext(SignedInAccountContext);
  if (!account) throw new Error('useSignedInAccount requires a session');
  return account;
}

export function useAccountStore(): AccountStore {
  return useSignedInAccount().store;
}

/** Returns a client with the session token if there is one. */
export function useApi(): ApiClient {
  const { publicApi } = useSessionManager();
  return useContext(SignedInAccountContext)?.api ?? publicApi;
}

/** Returns where an enrollment in progress is stored: the account's values when signed in, else the phone's. */
export function useEnrollmentValues(): ValueStore {
  const { enrollmentValues } = useSessionManager();
  return useContext(SignedInAccountContext)?.store.values ?? enrollmentValues;
}

export function useEnrollmentStage(): EnrollmentStage {
  const store = useContext(SignedInAccountContext)?.store;
  const { database } = useEnrollmentValues();
  const getStage = useMemo(
    () => database.createLiveQuery(() => (store ? getEnrollmentStage(store) : 'signedOut')),
    [database, store],
  );
  return useSyncExternalStore(database.subscribe, getStage);
}
