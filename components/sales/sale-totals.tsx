import { useTranslation } from 'react-i18next';
import type { Party } from '@domain/commission';
import { formatMoney } from '@domain/money';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useEarnings } from '@/hooks/use-earnings';
import type { Product } from '@/store/api/catalog';
import { Price } from './price';

/** The form's running total and the partner's share. */
export function SaleTotals({ product, party }: { product: Product; party: Party }) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  const { totalMxn, commissionMxn, shareMxn, shareOfTotalPercent, splitPercent } = useEarnings()(
    product,
    party,
  );
  const shareLabel =
    splitPercent === 100
      ? t('sales.youEarnPercent', { percent: shareOfTotalPercent })
      : t('sales.yourShareOf', { percent: splitPercent, commission: formatMoney(commissionMxn) });
  return (
    <Row align="flex-end" gap="md">
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          {t(isCommissionHidden ? 'sales.total' : 'sales.customerPays')}
        </Text>
        <Price amountMxn={totalMxn} />
      </Column>
      {!isCommissionHidden && (
        <Column fill accessible>
          <Text variant="caption" color="textSecondary" align="right">
            {shareLabel}
          </Text>
          <Text
            variant="price"
            color="success"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(shareMxn)}
          </Text>
        </Column>
      )}
    </Row>
  );
}
