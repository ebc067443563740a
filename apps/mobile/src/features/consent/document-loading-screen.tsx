import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../data';
import { EmptyState, Screen, Skeleton } from '../../ui';

/** Stands in for the flow until `query` has the document. */
export function DocumentLoadingScreen({ query, onBack }: { query: UseQueryResult; onBack(): void }): ReactElement {
  return (
    <Screen title="Your consent" onBack={onBack}>
      {query.isError ? (
        <EmptyState
          illustration="offline"
          title="We couldn’t load the consent"
          message={getErrorMessage(query.error)}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      ) : (
        <Skeleton accessibilityLabel="Loading the consent" />
      )}
    </Screen>
  );
}
