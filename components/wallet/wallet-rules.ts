import type { UpcomingPayout, Wallet } from '@/store/api/wallet';

/** The payouts above the history: those still ahead, or else the oldest one that is late. */
export function listFeaturedPayouts({ upcomingPayouts, today }: Wallet): UpcomingPayout[] {
  const futurePayouts = upcomingPayouts.filter((payout) => payout.payDate >= today);
  return futurePayouts.length > 0 ? futurePayouts : upcomingPayouts.slice(0, 1);
}

export function isWalletEmpty(wallet: Wallet): boolean {
  return wallet.firstEarnedOn === null && wallet.pendingCheckInCount === 0;
}
