import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutLines } from '../../db/schema/payouts.ts';
import { type PayoutProjection, projectPayouts } from '../../domain/payout.ts';
import { runWeekExpression, saleCountExpression, sumCentavos } from './payout-expressions.ts';

/** Sums the open lines that match `condition`, by partner and in ascending order of week. */
export function selectOpenWeeks(db: Database, condition: SQL) {
  return db
    .select({
      userId: payoutLines.userId,
      weekStart: runWeekExpression.as('week_start'),
      amountMxn: sumCentavos(payoutLines.amountMxn),
      saleCount: saleCountExpression,
    })
    .from(payoutLines)
    .where(and(isNull(payoutLines.payoutId), condition))
    .groupBy((fields) => [fields.userId, fields.weekStart])
    .orderBy((fields) => fields.weekStart);
}

/** What the coming runs will do with the partner's open lines. */
export async function projectPartnerPayouts(
  db: Database,
  userId: string,
): Promise<PayoutProjection> {
  return projectPayouts(await selectOpenWeeks(db, eq(payoutLines.userId, userId)));
}
