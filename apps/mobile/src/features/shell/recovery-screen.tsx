import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Note, Screen } from '../../ui';
import { useHiddenSplashScreen } from './use-hidden-splash-screen';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useHiddenSplashScreen();
  return (
    <Screen footer={<Button label="Open Daymark again" onPress={() => resetErrorBoundary()} />}>
      <EmptyState
        illustration="taskRetry"
        title="Something went wrong"
        message="Everything you saved is still on this phone, along with any survey you had started."
      />
      <Note>If this keeps happening, check that your phone has free storage, then restart it.</Note>
    </Screen>
  );
}
