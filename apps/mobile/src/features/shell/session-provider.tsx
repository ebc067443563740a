import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Provider as AtomProvider } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  SessionManagerContext,
  SignedInAccountContext,
  startSessionManager,
  useSessionState,
  type SessionManager,
} from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';

type Props = { children: ReactNode };

function createQueryClient(): QueryClient {
  // Requests fail at once when offline, so that a screen can say so. The cache lives as long as the session.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function AccountCaches({ children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AtomProvider>{children}</AtomProvider>
    </QueryClientProvider>
  );
}

/** Remounts its children when the account changes, so that no state or cache passes from one account to another. */
function AccountScope({ children }: Props): ReactElement {
  const { account } = useSessionState();
  return (
    <SignedInAccountContext key={account?.session.sessionToken} value={account}>
      <AccountCaches>{children}</AccountCaches>
    </SignedInAccountContext>
  );
}

/** Opens the phone's storage, and renders nothing until it is open. A failure goes to the nearest error boundary. */
export function SessionProvider({ children }: Props): ReactElement | null {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [manager, setManager] = useState<SessionManager | null>(null);

  useEffect(() => {
    const startup = startSessionManager(platform);
    startup.then(setManager, showBoundary);
    return () =>
      void startup.then(
        (startedManager) => startedManager.stop(),
        () => {},
      );
  }, [platform, showBoundary]);

  return (
    manager && (
      <SessionManagerContext value={manager}>
        <AccountScope>{children}</AccountScope>
      </SessionManagerContext>
    )
  );
}
