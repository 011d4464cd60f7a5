import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { commissionShares, payoutLines, payouts } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import { SHARE_STATUSES, type ShareStatus } from '../../domain/payout.ts';
import type { SaleState } from '../../domain/sale-state.ts';
import { payoutStatusExpression, runWeekExpression } from './payout-expressions.ts';
import { projectPartnerPayouts } from './project-partner-payouts.ts';

export const shareStatusSchema = z
  .object({
    status: z.enum(SHARE_STATUSES),
    payoutId: z.string().nullable(),
    payDate: z.iso.date().nullable(),
  })
  .meta({ id: 'ShareStatus' });

const UNEARNED_STATUSES: Record<Exclude<SaleState, 'checked_in'>, ShareStatus> = {
  awaiting_payment: 'awaiting_payment',
  paid: 'awaiting_check_in',
  no_show: 'no_show',
  refunded: 'refunded',
  cancelled: 'not_sold',
  expired: 'not_sold',
};

/** When the partner's share of a sale is paid, or why it is not. Null when they have no share. */
export async function findShareStatus(
  db: Database,
  { saleId, userId }: { saleId: string; userId: string },
): Promise<z.output<typeof shareStatusSchema> | null> {
  const [share] = await db
    .select({
      saleState: sales.state,
      payoutId: payouts.id,
      payDate: payouts.payDate,
      payoutStatus: payoutStatusExpression,
      runWeek: runWeekExpression,
    })
    .from(commissionShares)
    .innerJoin(sales, eq(sales.id, commissionShares.saleId))
    .leftJoin(
      payoutLines,
      and(eq(payoutLines.saleId, saleId), eq(payoutLines.id, commissionShares.id)),
    )
    .leftJoin(payouts, eq(payouts.id, commissionShares.payoutId))
    .leftJoin(payoutProfiles, eq(payoutProfiles.userId, commissionShares.userId))
    .where(and(eq(commissionShares.saleId, saleId), eq(commissionShares.userId, userId)));
  if (!share) return null;

  const { saleState, payoutId, payDate, payoutStatus } = share;
  if (payoutId) {
    return { status: saleState === 'refunded' ? 'reversed' : payoutStatus, payoutId, payDate };
  }
  if (saleState !== 'checked_in') {
    return { status: UNEARNED_STATUSES[saleState], payoutId, payDate };
  }
  const projection = await projectPartnerPayouts(db, userId);
  const projectedPayout = projection.payouts.find(({ weekStarts }) =>
    weekStarts.includes(share.runWeek),
  );
  return {
    status: projectedPayout ? payoutStatus : 'carried_over',
    payoutId,
    payDate: projectedPayout?.payDate ?? null,
  };
}
