import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import type { PayoutLine } from '@/store/api/wallet';
import { formatMoney } from '@domain/money';
import { sumAmounts } from '@domain/payout';

/** Explains a payout that is less than its commissions. It renders nothing without adjustments. */
export function PayoutSubtotals({ lines }: { lines: PayoutLine[] }) {
  const { t } = useTranslation();
  const shares = lines.filter((line) => line.kind === 'share');
  const adjustments = lines.filter((line) => line.kind === 'adjustment');
  if (adjustments.length === 0) return null;
  return (
    <>
      <DetailRow label={t('wallet.payout.commissions')} value={formatMoney(sumAmounts(shares))} />
      <DetailRow
        label={t('wallet.payout.adjustments')}
        value={formatMoney(sumAmounts(adjustments))}
        color="danger"
      />
    </>
  );
}
