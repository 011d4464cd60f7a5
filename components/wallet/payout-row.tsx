import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Payout } from '@/store/api/wallet';
import { formatMoney } from '@domain/money';
import { capitalizeText } from '@domain/text';
import { PayoutStatusBadge, PayoutStatusPill } from './payout-status';

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useNavigation();
  const saleCount = t('wallet.sales', { count: payout.saleCount });
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
    >
      <PayoutStatusBadge status={payout.status} size={42} />
      <Column fill>
        <Row justify="space-between" wrap gap="none">
          <Text variant="label" style={styles.date}>
            {capitalizeText(formatDate(payout.payDate))}
          </Text>
          <Text variant="label">{formatMoney(payout.amountMxn)}</Text>
        </Row>
        <Row>
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {payout.cfdiUuid ? `${saleCount} · ${t('wallet.cfdiReady')}` : saleCount}
          </Text>
          <PayoutStatusPill status={payout.status} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  date: { marginRight: spacing.sm },
  detail: { flex: 1 },
});
