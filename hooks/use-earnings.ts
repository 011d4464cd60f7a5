import { useCallback } from 'react';
import { calculateCommission, calculateTotal, type Party, type Pricing } from '@domain/commission';
import { calculateSellerShare } from '@domain/split';
import { useMe } from '@/store/api/account';

export interface Earnings {
  totalMxn: number;
  commissionMxn: number;
  /** The partner's own part of `commissionMxn`. */
  shareMxn: number;
  /** `shareMxn` as a percentage of `totalMxn`, to one decimal. */
  shareOfTotalPercent: number;
  /** The partner's team percentage; 100 without a team. */
  splitPercent: number;
}

/** Returns the function that previews a sale's amounts with the server's own arithmetic. */
export function useEarnings(): (pricing: Pricing, party: Party) => Earnings {
  const { teammatePercents } = useMe();
  return useCallback(
    (pricing, party) => {
      const totalMxn = calculateTotal(pricing, party);
      const commissionMxn = calculateCommission(pricing, party);
      const shareMxn = calculateSellerShare(commissionMxn, teammatePercents);
      return {
        totalMxn,
        commissionMxn,
        shareMxn,
        shareOfTotalPercent: Math.round((shareMxn * 1000) / totalMxn) / 10,
        splitPercent: teammatePercents.reduce((remainder, percent) => remainder - percent, 100),
      };
    },
    [teammatePercents],
  );
}
