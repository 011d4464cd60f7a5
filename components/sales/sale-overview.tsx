import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SaleState } from '@domain/sale-state';
import { formatBookingCode } from '@domain/text';
import { Photo } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import type { SaleSummary } from '@/store/api/sales';
import { SaleStatePill } from './sale-state-pill';
import { canEarnCommission, useSaleState } from './use-sale-state';

function SaleAmount({ sale, state }: { sale: SaleSummary; state: SaleState }) {
  const { t } = useTranslation();
  const { isCommissionHidden, formatPrice } = useCommissionVisibility();
  if (isCommissionHidden) {
    return sale.visibility === 'full' && <Text variant="label">{formatPrice(sale.totalMxn)}</Text>;
  }
  if (!canEarnCommission(state)) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('sales.noCommission')}
      </Text>
    );
  }
  const isEarned = state === 'checked_in';
  return (
    <Text variant="caption" color="textSecondary">
      {`${t(isEarned ? 'sales.earned' : 'sales.toEarn')} `}
      <Text variant="label" color={isEarned ? 'success' : 'text'}>
        {formatPrice(sale.shareMxn)}
      </Text>
    </Text>
  );
}

/** A sale's photo, customer, product, state and amount. */
export function SaleOverview({ sale }: { sale: SaleSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const state = useSaleState(sale);
  const isCompact = useIsCompactWidth();
  return (
    <Row gap="md" align={isCompact ? 'flex-start' : 'center'}>
      <Photo photo={sale.coverPhoto} style={[styles.photo, isCompact && styles.compactPhoto]} />
      <Column fill>
        <Text variant="label" numberOfLines={1}>
          {sale.customerName ?? formatBookingCode(sale.code)}
        </Text>
        <Row gap="none">
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.productName}
          >
            {sale.productName}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.date}
          >{`\u00a0· ${formatDate(sale.date, 'dayMonth')}`}</Text>
        </Row>
        {!sale.isOwnSale && sale.visibility === 'full' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('sales.soldBy', { name: sale.sellerName })}
          </Text>
        )}
        <Row wrap gap="xs" justify="space-between" style={styles.lastLine}>
          <SaleStatePill state={state} />
          <SaleAmount sale={sale} state={state} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.input },
  compactPhoto: { width: 40, height: 40 },
  productName: { flexShrink: 1 },
  date: { flexShrink: 0 },
  lastLine: { marginTop: spacing.xs },
});
