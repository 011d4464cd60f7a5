import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatDate } from '@domain/date-format';
import { formatCustomerMoney } from '@domain/money';
import { capitalizeText, getFirstName } from '@domain/text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QrCode } from '@/components/ui/qr-code';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import type { FullSale } from '@/store/api/sales';
import { useFormatParty } from './use-format-party';
import { useSaleState } from './use-sale-state';

/** The customer reads this: it is in their language and shows no commission. */
export function PaymentQr({ sale }: { sale: FullSale }) {
  const { t } = useTranslation(undefined, { lng: sale.customerLocale });
  const navigation = useNavigation();
  const formatParty = useFormatParty(sale.customerLocale);
  const state = useSaleState(sale);
  const { width, height } = useWindowDimensions();
  const name = getFirstName(sale.customerName);
  const closeAction = { label: t('common.close'), onPress: navigation.goBack };

  if (state === 'paid' || state === 'checked_in') {
    return (
      <EmptyState
        icon="checkmark"
        color="green"
        title={t('sales.qr.paidTitle', { name })}
        message={t('sales.qr.paidMessage', { email: sale.customerEmail })}
        action={closeAction}
      />
    );
  }
  if (state !== 'awaiting_payment') {
    return (
      <EmptyState
        icon="time"
        color="orange"
        title={t('sales.qr.closedTitle')}
        message={t('sales.qr.closedMessage')}
        action={closeAction}
      />
    );
  }
  const date = capitalizeText(formatDate(sale.date, sale.customerLocale, 'weekdayDayMonth'));
  return (
    <Column gap="md" align="center" justify="center" style={styles.page}>
      <Text role="heading" variant="title" align="center">
        {t('sales.qr.title', { name })}
      </Text>
      <Card style={styles.frame}>
        <QrCode
          value={sale.paymentLinkUrl}
          label={t('sales.qr.label')}
          size={Math.min(width - 72, height * 0.4)}
        />
      </Card>
      <Column align="center">
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatCustomerMoney(sale.totalMxn)}
        </Text>
        <Text variant="label" align="center">
          {sale.customerProductName}
        </Text>
        <Text color="textSecondary" align="center">
          {[date, sale.slot, formatParty(sale)].join(' · ')}
        </Text>
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t('sales.qr.note')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  frame: { padding: spacing.sm, borderRadius: radii.wallet },
});
