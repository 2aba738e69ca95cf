import {Button, Skeleton, Stack} from '@mantine/core';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {t} from '../i18n';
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
        title={t('errors.loadFailed')}
        description={getErrorMessage(query.error)}>
        <Button onClick={() => query.refetch()}>{t('errors.retry')}</Button>
      </EmptyState>
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm">
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius="lg" />
      ))}
    </Stack>
  );
}
