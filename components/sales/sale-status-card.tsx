import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '@domain/calendar';
import type { SaleState } from '@domain/sale-state';
import { getFirstName } from '@domain/text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { FullSale } from '@/store/api/sales';
import { PaymentLinkActions } from './payment-link-actions';
import { Price } from './price';
import { SaleStatePill } from './sale-state-pill';
import type { SaleAction } from './use-sale-actions';

function formatTimeLeft(expiresAt: string, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}

interface SaleStatusCardProps {
  sale: FullSale;
  state: SaleState;
  mainAction?: SaleAction;
}

export function SaleStatusCard({ sale, state, mainAction }: SaleStatusCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isAwaitingPayment = state === 'awaiting_payment';
  const timeLeft = t('sales.detail.timeLeft', { time: formatTimeLeft(sale.expiresAt, now) });
  return (
    <Card style={styles.card}>
      <Column align="center" aria-live="polite" style={styles.summary}>
        <SaleStatePill state={state} detail={isAwaitingPayment ? timeLeft : undefined} />
        <Price amountMxn={sale.totalMxn} variant="amount" />
        <Text color="textSecondary" align="center">
          {t(`sales.detail.summary.${state}`, { name: getFirstName(sale.customerName) })}
        </Text>
      </Column>
      {isAwaitingPayment && <PaymentLinkActions sale={sale} />}
      {!isAwaitingPayment && mainAction && (
        <Button icon={mainAction.icon} label={mainAction.label} onPress={mainAction.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, backgroundColor: colors.surface },
  summary: { marginBottom: spacing.xs },
});
