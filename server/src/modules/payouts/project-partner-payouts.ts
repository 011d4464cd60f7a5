import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutLines } from '../../db/schema/payouts.ts';
import { type PayoutProjection, projectPayouts } from '../../domain/payout.ts';
import { runWeekExpression, saleCountExpression, sumCentavos } from './payout-expressions.ts';

/** What the coming runs will do with the partner's open lines. */
export async function projectPartnerPayouts(
  db: Database,
  userId: string,
): Promise<PayoutProjection> {
  const openWeeks = await db
    .select({
      weekStart: runWeekExpression.as('week_start'),
      amountMxn: sumCentavos(payoutLines.amountMxn),
      saleCount: saleCountExpression,
    })
    .from(payoutLines)
    .where(and(eq(payoutLines.userId, userId), isNull(payoutLines.payoutId)))
    .groupBy((fields) => fields.weekStart)
    .orderBy((fields) => fields.weekStart);
  return projectPayouts(openWeeks);
}

export function findProjectedPayDate(projection: PayoutProjection, runWeek: string): string | null {
  return projection.payouts.find((payout) => payout.weekStarts.includes(runWeek))?.payDate ?? null;
}
