import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { payoutLines, payouts } from '../../db/schema/payouts.ts';
import { sumCentavos } from './payout-expressions.ts';

/** Earned commission that has not reached the partner's bank. Negative when they were overpaid. */
export async function getOwedAmount(db: Database, userId: string): Promise<number> {
  const rows = await db
    .select({ owedMxn: sumCentavos(payoutLines.amountMxn) })
    .from(payoutLines)
    .leftJoin(payouts, eq(payouts.id, payoutLines.payoutId))
    .where(and(eq(payoutLines.userId, userId), or(isNull(payouts.id), ne(payouts.state, 'paid'))));
  return getOnlyRow(rows).owedMxn;
}
