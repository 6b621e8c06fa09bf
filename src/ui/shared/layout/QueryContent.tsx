import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isNonRetryableError } from '@data/api/ApiError';

import { EmptyState, Skeleton } from '../components';
import { translateError } from '../i18n';
import { useIsOnline } from '../runtime';
import type { RefreshableQuery } from './usePullToRefresh';

interface QueryContentProps<Data> {
  query: RefreshableQuery & { data: Data | undefined; error: Error | null };
  children: (data: Data) => ReactNode;
}

/** Renders `query.data`, or the loading, offline, inaccessible or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // Cached data is still rendered after a failed refetch, unless the error is non-retryable.
  if (query.data !== undefined && !isNonRetryableError(query.error)) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        message={t('common.needsConnectionHint')}
      />
    );
  }
  if (!query.error) return <Skeleton />;
  const message = translateError(t, query.error);
  const isInaccessible =
    hasErrorCode(query.error, 'notFound') || hasErrorCode(query.error, 'forbidden');
  if (isInaccessible && navigation.canGoBack()) {
    const action = { label: t('common.goBack'), onPress: () => navigation.goBack() };
    return <EmptyState icon="alert-circle-outline" title={message} action={action} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
