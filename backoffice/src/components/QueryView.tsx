import {Button, Skeleton, Stack} from '@mantine/core';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {getErrorMessage} from '../lib/errors';
import {EmptyState} from './EmptyState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** The height of each block of the loading state. */
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="error"
        title="This did not load"
        description={getErrorMessage(query.error)}>
        <Button onClick={() => query.refetch()}>Try again</Button>
      </EmptyState>
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm">
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius="lg" />
      ))}
    </Stack>
  );
}
