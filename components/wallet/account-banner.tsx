import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import type { Wallet } from '@/store/api/wallet';
import { PayoutProblemBanner } from './payout-problem-banner';

/** What the payout account needs from the partner. It renders nothing while the account works. */
export function AccountBanner({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, upcomingPayouts } = wallet;
  if (account || upcomingPayouts.length > 0) {
    return <PayoutProblemBanner payouts={upcomingPayouts} currentAccount={account} />;
  }
  return (
    <Banner
      tone="primary"
      icon="card-outline"
      message={t('wallet.banners.noAccount')}
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}
