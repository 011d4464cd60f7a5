import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Wallet } from '@/store/api/wallet';
import { AccountBanner } from './account-banner';
import { BalanceRow } from './balance-row';
import { useOpenPayout } from './use-open-payout';
import { WalletCard } from './wallet-card';
import { listFeaturedPayouts } from './wallet-rules';
import { WeeklyChart } from './weekly-chart';

/** Everything above the payout history. */
export function WalletSummary({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useNavigation();
  const openPayout = useOpenPayout();
  const [nextPayout, followingPayout] = listFeaturedPayouts(wallet);
  const { carryOverMxn, overdueCheckInCount } = wallet;
  return (
    <Column gap="md">
      <AccountBanner wallet={wallet} />
      <WalletCard wallet={wallet} nextPayout={nextPayout} />
      {followingPayout && (
        <BalanceRow
          icon="calendar-outline"
          label={t('wallet.thisWeekPays', {
            date: formatDate(followingPayout.payDate, 'longWeekdayDayMonth'),
          })}
          amountMxn={followingPayout.amountMxn}
          onPress={() => openPayout(followingPayout)}
        />
      )}
      {carryOverMxn !== 0 && (
        <BalanceRow
          icon={carryOverMxn < 0 ? 'arrow-undo-outline' : 'arrow-redo-outline'}
          label={t(carryOverMxn < 0 ? 'wallet.negativeBalance' : 'wallet.smallBalance')}
          amountMxn={carryOverMxn}
          onPress={() => navigation.navigate('CarryOver')}
        />
      )}
      {overdueCheckInCount > 0 && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={t('wallet.banners.overdue', { count: overdueCheckInCount })}
          onPress={() => navigation.navigate('PendingCheckIns')}
        />
      )}
      <WeeklyChart weeks={wallet.recentWeeks} />
      <SectionHeader title={t('wallet.payouts')} />
    </Column>
  );
}
