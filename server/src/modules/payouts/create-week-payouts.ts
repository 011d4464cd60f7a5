import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutLines } from '../../db/schema/payouts.ts';
import { getPeriod, MIN_PAYOUT_MXN } from '../../domain/payout.ts';
import { runWeekExpression, saleCountExpression } from './payout-expressions.ts';

/**
 * Creates one payout per partner from the open lines of the week `periodStart`. It is a single
 * statement, so the lines that it claims are exactly those that it summed.
 */
export async function createWeekPayouts(tx: Database, periodStart: string, now: Date) {
  const { periodEnd, payDate } = getPeriod(periodStart);
  const { rows } = await tx.execute<{
    id: string;
    userId: string;
    amountMxn: string;
    isHeld: boolean;
  }>(sql`
    with totals as (
      select gen_random_uuid() as payout_id, user_id, sum(amount_mxn) as amount_mxn,
        ${saleCountExpression} as sale_count,
        array_agg(id) filter (where kind = 'share') as share_ids,
        array_agg(id) filter (where kind = 'adjustment') as adjustment_ids
      from ${payoutLines}
      where payout_id is null and ${runWeekExpression} <= ${periodStart}
      group by user_id
      having sum(amount_mxn) >= ${MIN_PAYOUT_MXN}
    ), inserted_payouts as (
      insert into payouts
        (id, user_id, period_start, period_end, pay_date, amount_mxn, sale_count, state, created_at)
      select payout_id, user_id, ${periodStart}, ${periodEnd}, ${payDate}, amount_mxn, sale_count,
        'scheduled', ${now.toISOString()}
      from totals
    ), claimed_shares as (
      update commission_shares set payout_id = totals.payout_id
      from totals where commission_shares.id = any(totals.share_ids)
    ), claimed_adjustments as (
      update payout_adjustments set payout_id = totals.payout_id
      from totals where payout_adjustments.id = any(totals.adjustment_ids)
    )
    select payout_id as id, user_id as "userId", amount_mxn as "amountMxn", clabe is null as "isHeld"
    from totals left join payout_profiles using (user_id)`);
  return rows.map((row) => ({ ...row, amountMxn: Number(row.amountMxn) }));
}
