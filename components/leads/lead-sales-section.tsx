import { useTranslation } from 'react-i18next';
import { SaleRow } from '@/components/sales/sale-row';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { useSales } from '@/store/api/sales';
import { SectionPlaceholder } from './section-placeholder';

export function LeadSalesSection({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const query = useSales({ leadId });
  return (
    <Column gap="md">
      <SectionHeader title={t('leads.sales')} />
      {query.data?.map((sale) => (
        <SaleRow key={sale.id} sale={sale} />
      ))}
      {!query.data && <SectionPlaceholder query={query} skeleton={<SkeletonCards count={1} />} />}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isPending={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
