import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toCancunDate } from '@domain/calendar';
import { formatMoney } from '@domain/money';
import type { ShareStatus } from '@domain/payout';
import type { SaleState } from '@domain/sale-state';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { Sale } from '@/store/api/sales';
import { MissingCheckInButton } from './missing-check-in-button';

const STATUS_TONES: Partial<Record<ShareStatus, Tone>> = {
  scheduled: 'success',
  processing: 'success',
  paid: 'success',
  held: 'warning',
  failed: 'danger',
};

/** The team's split, and when the partner's share is paid or why it is not. */
export function SaleCommission({ sale, state }: { sale: Sale; state: SaleState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const today = toCancunDate(useNow());
  if (!sale.commissionStatus) return null;

  const { payoutId, payDate } = sale.commissionStatus;
  const status = state === 'expired' ? 'not_sold' : sale.commissionStatus.status;
  const openPayout = payoutId
    ? () => navigation.navigate('Payout', { payoutId }, { pop: true })
    : undefined;
  return (
    <>
      {sale.visibility === 'full' && sale.teamId !== null && (
        <Card>
          <DetailRow
            label={t('sales.detail.teamCommission')}
            value={formatMoney(sale.commissionMxn)}
          />
          <DetailRow
            label={t('sales.detail.yourShare', { percent: sale.sharePercent })}
            value={formatMoney(sale.shareMxn)}
            color="success"
          />
        </Card>
      )}
      <Banner
        tone={STATUS_TONES[status] ?? 'neutral'}
        icon="wallet-outline"
        message={t(`sales.commissionStatus.${status}`, {
          date: payDate && formatDate(payDate, 'longWeekdayDayMonth'),
        })}
        onPress={status === 'held' ? () => navigation.navigate('PayoutAccount') : openPayout}
      />
      {state === 'paid' && sale.date < today && <MissingCheckInButton sale={sale} />}
    </>
  );
}
