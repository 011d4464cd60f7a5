import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '@domain/date-format';
import { formatCustomerMoney } from '@domain/money';
import { getFirstName } from '@domain/text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { useServices } from '@/services/services';
import type { FullSale } from '@/store/api/sales';
import { reportError } from '@/store/report-error';
import { copyText, openWhatsApp } from '@/utils/external-actions';
import { useFormatParty } from './use-format-party';

/** The four ways to get the payment link to the customer. */
export function PaymentLinkActions({ sale }: { sale: FullSale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useServices();
  const formatParty = useFormatParty(sale.customerLocale);
  const name = getFirstName(sale.customerName);
  const message = t('sales.message.paymentLink', {
    lng: sale.customerLocale,
    name,
    product: sale.customerProductName,
    date: formatDate(sale.date, sale.customerLocale, 'weekdayDayMonth'),
    slot: sale.slot,
    party: formatParty(sale),
    total: formatCustomerMoney(sale.totalMxn),
    url: sale.paymentLinkUrl,
  });

  return (
    <>
      <Button
        icon="logo-whatsapp"
        label={t('sales.detail.sendWhatsApp')}
        onPress={() => openWhatsApp(sale.customerPhone, message)}
      />
      <Button
        variant="outline"
        icon="qr-code-outline"
        label={t('sales.detail.showQr', { name })}
        onPress={() => navigation.navigate('PaymentQr', { saleId: sale.id })}
      />
      <Row wrap>
        <Button
          variant="outline"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(message).catch(reportError)}
          style={styles.half}
        />
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('common.copyLink')}
          onPress={() => copyText(sale.paymentLinkUrl, t('common.linkCopied'))}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 145 } });
