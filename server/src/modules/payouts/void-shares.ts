import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { commissionShares, payoutAdjustments, payouts } from '../../db/schema/payouts.ts';
import { MIN_PAYOUT_MXN } from '../../domain/payout.ts';
import { publishPayoutUpdates } from './announce-payouts.ts';
import { lockPayouts } from './lock-payouts.ts';

type CommissionShare = typeof commissionShares.$inferSelect;

async function reverseShare(tx: Database, share: CommissionShare, now: Date): Promise<void> {
  if (share.amountMxn === 0) return;
  const { saleId, userId } = share;
  await tx
    .insert(payoutAdjustments)
    .values({ saleId, userId, amountMxn: -share.amountMxn, createdAt: now })
    .onConflictDoNothing();
}

async function subtractFromPayout(
  tx: Database,
  payout: typeof payouts.$inferSelect,
  share: CommissionShare,
): Promise<void> {
  const amountMxn = payout.amountMxn - share.amountMxn;
  if (amountMxn < MIN_PAYOUT_MXN) {
    // The foreign keys clear payoutId on the remaining lines, which makes them open again.
    await tx.delete(payouts).where(eq(payouts.id, payout.id));
  } else {
    await tx
      .update(payouts)
      .set({ amountMxn, saleCount: payout.saleCount - 1 })
      .where(eq(payouts.id, payout.id));
  }
  await publishPayoutUpdates(tx, [payout]);
}

/**
 * Voids a refunded sale's commission. An exported share stays in its payout and gets a
 * negative adjustment; any other share stops being earned. The caller holds the sale's row lock.
 */
export async function voidShares(
  tx: Database,
  { saleId, now }: { saleId: string; now: Date },
): Promise<void> {
  const isEarned = and(eq(commissionShares.saleId, saleId), isNotNull(commissionShares.earnedAt));
  if ((await tx.$count(commissionShares, isEarned)) === 0) return;

  await lockPayouts(tx);
  const rows = await tx
    .select({ share: commissionShares, payout: payouts })
    .from(commissionShares)
    .leftJoin(payouts, eq(payouts.id, commissionShares.payoutId))
    .where(isEarned);

  for (const { share, payout } of rows) {
    if (payout?.batchId) {
      await reverseShare(tx, share, now);
      continue;
    }
    await tx
      .update(commissionShares)
      .set({ earnedAt: null, payoutId: null })
      .where(eq(commissionShares.id, share.id));
    if (payout) await subtractFromPayout(tx, payout, share);
  }
}
