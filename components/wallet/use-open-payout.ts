import { useNavigation } from '@react-navigation/native';
import type { UpcomingPayout } from '@/store/api/wallet';

/** Returns the function that opens a payout, or only its lines until its week is run. */
export function useOpenPayout() {
  const navigation = useNavigation();
  return ({ payoutId, payDate }: UpcomingPayout) => {
    if (payoutId) navigation.navigate('Payout', { payoutId });
    else navigation.navigate('PayoutLines', { from: payDate, to: payDate });
  };
}
