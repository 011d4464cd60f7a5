import { useTranslation } from 'react-i18next';
import { SaleRow } from '@/components/sales/sale-row';
import { NextPageButton } from '@/components/ui/next-page-button';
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
      <NextPageButton query={query} />
    </Column>
  );
}
