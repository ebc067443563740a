import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../data';
import { EmptyState, Skeleton } from '../../ui';

export function LoadingState({ query, subject }: { query: UseQueryResult; subject: string }): ReactElement {
  if (!query.isError) return <Skeleton accessibilityLabel={`Loading ${subject}`} />;
  return (
    <EmptyState
      illustration="offline"
      title={`We couldn’t load ${subject}`}
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
