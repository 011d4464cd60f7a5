import { calculatePercentage } from './commission.ts';

export interface Split {
  userId: string;
  splitPercent: number;
}

export interface Share {
  userId: string;
  percent: number;
  amountMxn: number;
}

export function sumSplitPercents(splits: readonly Pick<Split, 'splitPercent'>[]): number {
  return splits.reduce((total, split) => total + split.splitPercent, 0);
}

/** What remains of `commissionMxn` after each teammate's share is rounded down. */
export function calculateSellerShare(
  commissionMxn: number,
  teammatePercents: readonly number[],
): number {
  return teammatePercents.reduce(
    (remainderMxn, percent) => remainderMxn - calculatePercentage(commissionMxn, percent),
    commissionMxn,
  );
}

/** Divides `commissionMxn` by `splits`; the rounding remainder goes to the seller. */
export function splitCommission(
  commissionMxn: number,
  splits: readonly Split[],
  sellerId: string,
): Share[] {
  const totalPercent = sumSplitPercents(splits);
  if (totalPercent !== 100) {
    throw new Error(`splitPercent values must total 100, received ${totalPercent}`);
  }
  const teammatePercents = splits
    .filter((split) => split.userId !== sellerId)
    .map((split) => split.splitPercent);
  if (teammatePercents.length === splits.length) {
    throw new Error(`splits must include sellerId ${sellerId}`);
  }
  return splits.map(({ userId, splitPercent }) => ({
    userId,
    percent: splitPercent,
    amountMxn:
      userId === sellerId
        ? calculateSellerShare(commissionMxn, teammatePercents)
        : calculatePercentage(commissionMxn, splitPercent),
  }));
}
