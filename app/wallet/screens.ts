import type { PayDateRange } from '@/store/api/wallet';
import { CarryOverScreen } from './carry-over-screen';
import { PayoutLinesScreen } from './payout-lines-screen';
import { PayoutScreen } from './payout-screen';
import { PendingCheckInsScreen } from './pending-check-ins-screen';

export type WalletParams = {
  Payout: { payoutId: string };
  PayoutLines: PayDateRange;
  PendingCheckIns: undefined;
  CarryOver: undefined;
};

export const walletScreens = {
  Payout: PayoutScreen,
  PayoutLines: PayoutLinesScreen,
  PendingCheckIns: PendingCheckInsScreen,
  CarryOver: CarryOverScreen,
};
