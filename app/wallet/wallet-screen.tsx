import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { StatementSheet } from '@/components/wallet/statement-sheet';
import { WalletBanners } from '@/components/wallet/wallet-banners';
import { WalletList } from '@/components/wallet/wallet-list';
import { isWalletEmpty, listFeaturedPayouts } from '@/components/wallet/wallet-rules';
import { WalletSkeleton } from '@/components/wallet/wallet-skeletons';
import { usePayouts, useWallet } from '@/store/api/wallet';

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
      <WalletBanners wallet={wallet} />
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

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useWallet();
  const [isStatementOpen, setStatementOpen] = useState(false);
  const { data: wallet } = query;
  return (
    <Screen>
      <TabHeader title={t('tabs.Wallet')}>
        {wallet?.firstEarnedOn && (
          <>
            <IconButton
              icon="download-outline"
              label={t('wallet.statement.download')}
              onPress={() => setStatementOpen(true)}
            />
            <StatementSheet
              isOpen={isStatementOpen}
              firstEarnedOn={wallet.firstEarnedOn}
              today={wallet.today}
              onClose={() => setStatementOpen(false)}
            />
          </>
        )}
      </TabHeader>
      <WalletContent query={query} />
    </Screen>
  );
}
