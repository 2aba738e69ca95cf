import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api/ApiError';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows cached data when there is any, and otherwise the loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return skeleton;
  }
  const isOffline = getErrorCode(query.error) === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="error"
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      body={getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
