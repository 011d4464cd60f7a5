import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { commissionShares } from '../../db/schema/payouts.ts';

/** Makes a checked-in sale's shares payable. The caller holds the sale's row lock. */
export async function earnShares(
  tx: Database,
  { saleId, earnedAt }: { saleId: string; earnedAt: Date },
): Promise<void> {
  await tx
    .update(commissionShares)
    .set({ earnedAt })
    .where(and(eq(commissionShares.saleId, saleId), isNull(commissionShares.earnedAt)));
}
