import { useTranslation } from 'react-i18next';
import { formatBookingCode } from '@domain/text';
import type { ScreenProps } from '@/app/navigation/routes';
import { CommissionToggle } from '@/components/catalog/commission-toggle';
import { SaleDetail } from '@/components/sales/sale-detail';
import { SaleOverview } from '@/components/sales/sale-overview';
import { Card } from '@/components/ui/card';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { findCachedSaleSummary, useSale } from '@/store/api/sales';

export function SaleScreen({ route }: ScreenProps<'Sale'>) {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const query = useSale(saleId);
  const summary = query.data ?? findCachedSaleSummary(saleId);

  function renderContent() {
    if (query.data) {
      return (
        <>
          <OfflineBanner query={query} />
          <SaleDetail sale={query.data} />
        </>
      );
    }
    if (summary && query.isPaused) {
      return (
        <>
          <OfflineBanner message={t('sales.detail.offlineSummary')} />
          <Card>
            <SaleOverview sale={summary} />
          </Card>
        </>
      );
    }
    return (
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={260} />
            <SkeletonCards count={1} leadingSize={52} />
            <SkeletonBlock height={140} />
          </>
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('sales.detail.title', {
          code: summary ? formatBookingCode(summary.code) : '',
        }).trim()}
      >
        <CommissionToggle />
      </ScreenHeader>
      <ScreenScrollView onRefresh={query.refetch}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
