import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import type { MaskedAccount, UpcomingPayout } from '@/store/api/wallet';
import { formatMoney } from '@domain/money';
import { sumAmounts } from '@domain/payout';
import { formatAccount } from './format-account';

interface PayoutProblemBannerProps {
  payouts: Pick<UpcomingPayout, 'status' | 'amountMxn' | 'account'>[];
  /** Where the next export pays. */
  currentAccount: MaskedAccount | null | undefined;
}

/** Says why money in `payouts` is held or came back, and opens the account that fixes it. */
export function PayoutProblemBanner({ payouts, currentAccount }: PayoutProblemBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAccount = () => navigation.navigate('PayoutAccount');

  const heldPayouts = payouts.filter((payout) => payout.status === 'held');
  if (heldPayouts.length > 0) {
    return (
      <Banner
        tone="warning"
        title={t('wallet.banners.heldTitle')}
        message={t('wallet.banners.held', { amount: formatMoney(sumAmounts(heldPayouts)) })}
        onPress={openAccount}
      />
    );
  }

  const failedPayouts = payouts.filter((payout) => payout.status === 'failed');
  if (failedPayouts.length === 0) return null;
  const amount = formatMoney(sumAmounts(failedPayouts));
  const account = currentAccount && formatAccount(currentAccount, t);
  const isAccountReplaced = failedPayouts.every(
    (payout) => payout.account && formatAccount(payout.account, t) !== account,
  );
  if (account && isAccountReplaced) {
    return <Banner tone="primary" message={t('wallet.banners.resending', { amount, account })} />;
  }
  return (
    <Banner
      tone="danger"
      title={t('wallet.banners.failedTitle', { amount })}
      message={t('wallet.banners.failed')}
      onPress={openAccount}
    />
  );
}
