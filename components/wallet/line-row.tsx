import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { PayoutLine, PendingLine } from '@/store/api/wallet';
import { toCancunDate } from '@domain/calendar';
import { formatMoney } from '@domain/money';
import { formatBookingCode } from '@domain/text';

interface LineRowProps {
  line: PayoutLine | PendingLine;
  /** When it happened or will happen. */
  time: string;
  /** Sits under the row, outside its touch target. */
  children?: ReactNode;
}

/** A sale and the partner's part of it. It opens the sale. */
export function LineRow({ line, time, children }: LineRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Sale', { saleId: line.saleId })}>
        <Column gap="xs">
          <Row align="flex-start" gap="md">
            <Text weight="semibold" style={styles.title}>
              {line.productName}
            </Text>
            <Text variant="label" color={line.amountMxn < 0 ? 'danger' : 'success'}>
              {formatMoney(line.amountMxn)}
            </Text>
          </Row>
          <Column>
            <Text variant="caption" color="neutral" numberOfLines={1}>
              {line.customerName ?? t('wallet.lines.teamSale')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${time} · ${formatBookingCode(line.code)}`}
            </Text>
          </Column>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

export function PayoutLineRow({ line }: { line: PayoutLine }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const time = t(line.kind === 'share' ? 'wallet.lines.checkedIn' : 'wallet.lines.refunded', {
    date: formatDate(toCancunDate(line.occurredAt)),
  });
  return <LineRow line={line} time={time} />;
}

export function renderPayoutLine(line: PayoutLine) {
  return <PayoutLineRow line={line} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  title: { flex: 1 },
});
