import { useTranslation } from 'react-i18next';
import { formatMoney } from '@domain/money';
import type { SaleState } from '@domain/sale-state';
import { capitalizeText } from '@domain/text';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Sale } from '@/store/api/sales';
import { ProductLine } from './product-line';
import { canEarnCommission } from './use-sale-state';
import { useFormatParty } from './use-format-party';

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00a0');

export function SaleProductLine({ sale, state }: { sale: Sale; state: SaleState }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatParty = useFormatParty();
  const { isCommissionHidden } = useCommissionVisibility();
  const tripDetails = sale.visibility === 'full' ? [sale.slot, formatParty(sale)] : [];
  return (
    <ProductLine
      photo={sale.coverPhoto}
      name={sale.productName}
      detail={[capitalizeText(formatDate(sale.date)), ...tripDetails]
        .map(preventLineBreaks)
        .join(' · ')}
    >
      {!isCommissionHidden && canEarnCommission(state) && (
        <Column align="flex-end" accessible>
          <Text variant="caption" color="textSecondary">
            {t(state === 'checked_in' ? 'sales.earned' : 'sales.youEarn')}
          </Text>
          <Text variant="label" weight="bold" color="success">
            {formatMoney(sale.shareMxn)}
          </Text>
        </Column>
      )}
    </ProductLine>
  );
}
