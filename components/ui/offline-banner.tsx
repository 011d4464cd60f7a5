import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { Banner } from './banner';

interface OfflineBannerProps {
  /** Dates the data on screen, and tells whether its last refetch failed. */
  query?: { dataUpdatedAt: number; isRefetchError?: boolean; refetch(): unknown };
  /** Replaces the time of the last update. */
  message?: string;
}

/** Shows only while the phone is offline or the data on screen could not be refreshed. */
export function OfflineBanner({ query, message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatInlineInstant } = useDateFormat();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isRefetchError) return null;

  function getDefaultMessage(): string {
    if (!query) return t('common.connectToContinue');
    // Placeholder data, such as a search of the stored rows, has no update time.
    if (!query.dataUpdatedAt) return t('common.showingSaved');
    return t('common.lastUpdated', { time: formatInlineInstant(new Date(query.dataUpdatedAt)) });
  }

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'common.refreshFailed' : 'common.offline')}
      message={message ?? getDefaultMessage()}
      onPress={isOnline ? query?.refetch : undefined}
    />
  );
}
