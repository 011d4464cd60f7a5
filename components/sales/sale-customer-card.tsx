import { useTranslation } from 'react-i18next';
import type { SaleState } from '@domain/sale-state';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { useDateFormat } from '@/hooks/use-date-format';
import type { FullSale } from '@/store/api/sales';
import { formatPhone } from '@/utils/phone';

export function SaleCustomerCard({ sale, state }: { sale: FullSale; state: SaleState }) {
  const { t } = useTranslation();
  const { formatInlineInstant } = useDateFormat();

  function describeVoucher() {
    if (state === 'awaiting_payment') return t('sales.voucher.afterPayment');
    if (state === 'refunded') return t('sales.voucher.void');
    if (!sale.voucher) return null;
    const { deliveryState, sentAt } = sale.voucher;
    return t(`sales.voucher.${deliveryState}`, {
      time: sentAt && formatInlineInstant(sentAt),
    });
  }

  const rows = [
    [t('sales.detail.customer'), sale.customerName],
    [t('common.phone'), formatPhone(sale.customerPhone)],
    [t('common.email'), sale.customerEmail],
    [t('sales.detail.voucher'), describeVoucher()],
    [t('sales.detail.flight'), sale.flightNumber],
    sale.pickupLocation
      ? [t('sales.detail.pickup'), sale.pickupLocation]
      : [t('sales.detail.meetingPoint'), sale.meetingPoint],
    [t('sales.detail.notes'), sale.notes],
    [t('sales.detail.seller'), sale.isOwnSale ? null : sale.sellerName],
  ];
  return (
    <Card>
      {rows.map(([label, value]) =>
        label && value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
