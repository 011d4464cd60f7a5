import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { PagedList } from '@/components/ui/paged-list';
import type { Payout, usePayouts, Wallet } from '@/store/api/wallet';
import { invalidateQueryRoots } from '@/store/query-client';
import { PayoutRow } from './payout-row';
import { RowsSkeleton } from './wallet-skeletons';
import { WalletSummary } from './wallet-summary';

interface WalletListProps {
  wallet: Wallet;
  history: ReturnType<typeof usePayouts>;
  /** The wallet's last refetch failed. */
  isRefetchError: boolean;
}

function renderPayout(payout: Payout) {
  return <PayoutRow payout={payout} />;
}

function refetchWallet() {
  return invalidateQueryRoots('wallet', 'payouts');
}

export function WalletList({ wallet, history, isRefetchError }: WalletListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={{
        ...history,
        isRefetchError: isRefetchError || history.isRefetchError,
        refetch: refetchWallet,
      }}
      renderItem={renderPayout}
      header={<WalletSummary wallet={wallet} />}
      skeleton={<RowsSkeleton />}
      emptyState={<Banner tone="neutral" icon="receipt-outline" message={t('wallet.noHistory')} />}
    />
  );
}
