import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { AccountBanner } from '@/components/wallet/account-banner';
import { CoveredWallet } from '@/components/wallet/covered-wallet';
import { StatementSheet } from '@/components/wallet/statement-sheet';
import { WalletList } from '@/components/wallet/wallet-list';
import { isWalletEmpty, listFeaturedPayouts } from '@/components/wallet/wallet-rules';
import { WalletSkeleton } from '@/components/wallet/wallet-skeletons';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { usePayouts, useWallet, type Wallet } from '@/store/api/wallet';

function WalletContent({ query }: { query: ReturnType<typeof useWallet> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet } = query;
  const featuredPayouts = wallet ? listFeaturedPayouts(wallet) : [];
  const history = usePayouts(featuredPayouts.map((payout) => payout.payoutId));
  // The summary mounts again when the first rows arrive, which would drop a press in progress.
  if (!wallet || history.isLoading) {
    return (
      <ScreenScrollView>
        <QueryPlaceholder query={query} skeleton={<WalletSkeleton />} />
      </ScreenScrollView>
    );
  }
  if (!isWalletEmpty(wallet)) {
    return <WalletList wallet={wallet} history={history} isRefetchError={query.isRefetchError} />;
  }
  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <AccountBanner wallet={wallet} />
      <EmptyState
        icon="wallet"
        accentIcons={['arrow-down', 'calendar']}
        title={t('wallet.emptyTitle')}
        message={t('wallet.emptyMessage')}
        action={{
          label: t('common.browseCatalog'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
        }}
      />
    </ScreenScrollView>
  );
}

function StatementButton({ wallet: { firstEarnedOn, today } }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!firstEarnedOn) return null;
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('wallet.statement.download')}
        onPress={() => setSheetOpen(true)}
      />
      <StatementSheet
        isOpen={isSheetOpen}
        firstEarnedOn={firstEarnedOn}
        today={today}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useWallet();
  const { isCommissionHidden } = useCommissionVisibility();
  return (
    <Screen>
      <TabHeader title={t('tabs.Wallet')}>
        {query.data && !isCommissionHidden && <StatementButton wallet={query.data} />}
      </TabHeader>
      {isCommissionHidden ? <CoveredWallet /> : <WalletContent query={query} />}
    </Screen>
  );
}
