import type { ReactElement } from 'react';
import { getErrorMessage, useSignedInAccount, useSyncStatus } from '../../data';
import { EmptyState, Screen, Skeleton } from '../../ui';
import { SignOutButton } from './sign-out-button';

export function AccountLoadingScreen(): ReactElement {
  const { sync } = useSignedInAccount();
  const { error, isRunning } = useSyncStatus();
  return (
    <Screen
      title="Getting things ready"
      subtitle="We’re setting up your account on this phone."
      action={<SignOutButton />}
    >
      {error && !isRunning ? (
        <EmptyState
          illustration="offline"
          title="We couldn’t finish"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: sync.run }}
        />
      ) : (
        <Skeleton accessibilityLabel="Setting up your account" />
      )}
    </Screen>
  );
}
