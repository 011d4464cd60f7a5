import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/amount';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/stack';
import { useDateFormat } from '@/hooks/use-date-format';
import { type Payout, useWallet } from '@/store/api/wallet';
import { capitalizeText } from '@domain/text';
import { CfdiSection } from './cfdi-section';
import { formatAccount } from './format-account';
import { PayoutProblemBanner } from './payout-problem-banner';
import { PayoutStatusBadge, PayoutStatusPill } from './payout-status';

/** Everything above a payout's lines. */
export function PayoutSummary({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useDateFormat();
  const { data: wallet } = useWallet();
  const { status, account, paidAt, failureReason } = payout;
  return (
    <>
      <Column align="center" gap="xs">
        <PayoutStatusBadge status={status} size={56} />
        <Amount amountMxn={payout.amountMxn} variant="amount" />
        <PayoutStatusPill status={status} />
      </Column>
      <PayoutProblemBanner payouts={[payout]} currentAccount={wallet?.account} />
      {status === 'processing' && <Banner tone="primary" message={t('wallet.payout.processing')} />}
      <Card>
        <DetailRow
          label={t('wallet.payout.period')}
          value={`${formatDate(payout.periodStart, 'dayMonth')} – ${formatDate(payout.periodEnd, 'dayMonth')}`}
        />
        <DetailRow
          label={t('wallet.payout.payDate')}
          value={capitalizeText(formatDate(payout.payDate, 'weekdayDayMonthYear'))}
        />
        {paidAt && <DetailRow label={t('wallet.payout.paidAt')} value={formatInstant(paidAt)} />}
        <DetailRow
          label={t('wallet.payout.account')}
          value={account ? formatAccount(account, t) : t('wallet.payout.noAccount')}
        />
        {failureReason && (
          <DetailRow
            label={t('wallet.payout.failureReason')}
            value={failureReason}
            color="danger"
          />
        )}
      </Card>
      <CfdiSection payout={payout} />
    </>
  );
}
