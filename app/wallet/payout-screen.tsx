import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { CoveredWallet } from '@/components/wallet/covered-wallet';
import { PayoutLineRow } from '@/components/wallet/line-row';
import { PayoutSubtotals } from '@/components/wallet/payout-subtotals';
import { PayoutSummary } from '@/components/wallet/payout-summary';
import { LinesSkeleton } from '@/components/wallet/wallet-skeletons';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { hasErrorCode } from '@/store/api/api-error';
import { type PayoutLine, usePayout } from '@/store/api/wallet';
import type { ScreenProps } from '../navigation/routes';

function renderLine({ item }: { item: PayoutLine }) {
  return (
    <View style={styles.line}>
      <PayoutLineRow line={item} />
    </View>
  );
}

export function PayoutScreen({ route }: ScreenProps<'Payout'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const contactSupport = useContactSupport();
  const query = usePayout(route.params.payoutId);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset();
  const { isCommissionHidden } = useCommissionVisibility();
  // A refund can delete a payout that is still in the cache.
  const payout = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  if (isCommissionHidden) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.Wallet')} />
        <CoveredWallet />
      </Screen>
    );
  }
  if (!payout) {
    return (
      <Screen>
        <ScreenHeader title={t('wallet.payout.title')} />
        <ScreenScrollView>
          <QueryPlaceholder query={query} skeleton={<LinesSkeleton />} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const supportMessage = t('wallet.payout.supportMessage', {
    date: formatDate(payout.payDate, 'long'),
    id: payout.id,
  });
  return (
    <Screen>
      <ScreenHeader title={t('wallet.payout.title')}>
        <IconButton
          icon="help"
          label={t('wallet.payout.support')}
          onPress={() => contactSupport(supportMessage)}
        />
      </ScreenHeader>
      <FlashList
        data={payout.lines}
        keyExtractor={(line) => line.id}
        renderItem={renderLine}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <OfflineBanner query={query} />
            <PayoutSummary payout={payout} />
            <Column gap="xs">
              <SectionHeader title={t('wallet.payout.included')} />
              <PayoutSubtotals lines={payout.lines} />
            </Column>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  line: { paddingBottom: 10 },
});
