import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import type { PlaceholderQuery } from '@/components/ui/query-placeholder';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';

interface SectionPlaceholderProps {
  query: PlaceholderQuery;
  skeleton: ReactNode;
}

/** A compact QueryPlaceholder, for one section of a screen whose other content is showing. */
export function SectionPlaceholder({ query, skeleton }: SectionPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner tone="neutral" message={t('common.offlineMessage')} />;
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  return <Banner tone="warning" message={t('leads.sectionFailed')} onPress={query.refetch} />;
}
