import { count, eq, ne, sql } from 'drizzle-orm';
import { countWhere, getOnlyRow } from '../../db/query-helpers.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import {
  matchCfdiDuePayouts,
  matchDuePayouts,
  payoutStatusExpression,
  sumCentavos,
} from './payout-expressions.ts';

export async function countPayoutsNeedingAction({ db, clock }: Dependencies) {
  const isDue = matchDuePayouts(toCancunDate(clock.getTime()));
  const unpaidRows = await db
    .select({
      heldCount: countWhere(eq(payoutStatusExpression, 'held')),
      processingCount: countWhere(eq(payoutStatusExpression, 'processing')),
      failedCount: countWhere(eq(payoutStatusExpression, 'failed')),
      dueCount: countWhere(isDue),
      dueMxn: sumCentavos(sql`case when ${isDue} then ${payouts.amountMxn} end`),
    })
    .from(payouts)
    .leftJoin(payoutProfiles, eq(payoutProfiles.userId, payouts.userId))
    .where(ne(payouts.state, 'paid'));
  const cfdiRows = await db
    .select({ cfdiDueCount: count() })
    .from(payouts)
    .innerJoin(payoutProfiles, eq(payoutProfiles.userId, payouts.userId))
    .where(matchCfdiDuePayouts());
  return { ...getOnlyRow(unpaidRows), ...getOnlyRow(cfdiRows) };
}
