import type { ReactElement } from 'react';
import { getErrorMessage, useSessionManager } from '../../data';
import { Button, showToast } from '../../ui';

/** The way out of the screens that come between signing in and Home. */
export function SignOutButton(): ReactElement {
  const { signOut } = useSessionManager();
  return (
    <Button
      variant="inline"
      label="Sign out"
      onPress={() => signOut().catch((error: unknown) => showToast(getErrorMessage(error), 'error'))}
    />
  );
}
