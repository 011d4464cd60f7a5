import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import type { LeadDetail } from '@/store/api/leads';

export function LeadSalesSection({ sales }: Pick<LeadDetail, 'sales'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { formatPrice } = useCommissionVisibility();
  if (sales.length === 0) return null;

  return (
    <Column gap="md">
      <SectionHeader title={t('leads.sales')} />
      <ListGroup>
        {sales.map((sale) => (
          <ListRow
            key={sale.id}
            title={sale.productName}
            subtitle={`${formatDate(sale.date, 'dayMonth')} · ${formatPrice(sale.totalMxn)}`}
            onPress={() => navigation.navigate('Sale', { saleId: sale.id })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
