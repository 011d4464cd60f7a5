import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/store/api/api-error';
import { getErrorMessage } from '@/utils/error-message';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

export interface PlaceholderQuery {
  error: unknown;
  refetch(): Promise<unknown>;
}

/** What a screen shows while `query` has no data: offline, the failure with a retry, or `skeleton`. */
export function QueryPlaceholder({
  query,
  skeleton,
}: {
  query: PlaceholderQuery;
  skeleton: ReactNode;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState icon="search" title={t('common.notFoundTitle')} message={t('errors.not_found')} />
    );
  }
  return (
    <EmptyState
      icon="alert"
      color="orange"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}
