import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { countWhere } from '../../db/query-helpers.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { payoutLines, payoutRuns, payouts } from '../../db/schema/payouts.ts';
import type { PayoutStatus } from '../../domain/payout.ts';

export function sumCentavos(amountMxn: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${amountMxn}), 0)`.mapWith(Number);
}

/** Aggregates `payoutLines`. */
export const saleCountExpression = countWhere(eq(payoutLines.kind, 'share'));

/**
 * The Monday of the first run that considers an open line: a share's own week, unless that week
 * was already run, and the next run for an adjustment. `greatest` ignores nulls.
 */
export const runWeekExpression = sql<string>`greatest(
  case when ${payoutLines.kind} = 'share'
    then date_trunc('week', ${payoutLines.occurredAt} at time zone interval '-5 hours')::date end,
  (select max(period_start) + 7 from ${payoutRuns}))`;

// The expressions below need `payouts` left-joined with `payoutProfiles`.

/** Also describes the payout that an open line will join, when `payouts` is an empty outer join. */
export const payoutStatusExpression = sql<PayoutStatus>`case
  when ${payouts.state} <> 'scheduled' then ${payouts.state}
  when ${payouts.batchId} is not null then 'processing'
  when ${payoutProfiles.clabe} is null then 'held'
  else 'scheduled' end`;

export const CFDI_STATUSES = ['issued', 'pending', 'missing_tax_data', 'not_requested'] as const;

export const cfdiStatusExpression = sql<(typeof CFDI_STATUSES)[number]>`case
  when ${payouts.cfdiUuid} is not null then 'issued'
  when ${payoutProfiles.wantsCfdi} is not true then 'not_requested'
  when num_nulls(${payoutProfiles.rfc}, ${payoutProfiles.taxLegalName},
    ${payoutProfiles.taxRegime}, ${payoutProfiles.taxPostalCode}) > 0 then 'missing_tax_data'
  else 'pending' end`;

/** The exported payouts whose partner is waiting for a CFDI. */
export function matchCfdiDuePayouts(): SQL {
  return sql`(${payouts.batchId} is not null and ${payoutProfiles.wantsCfdi}
    and ${cfdiStatusExpression} = 'pending')`;
}

/** The payouts that a batch created on `today` exports. */
export function matchDuePayouts(today: string): SQL {
  return sql`(${payouts.state} <> 'paid' and ${payouts.payDate} <= ${today}
    and ${payoutProfiles.clabe} is not null
    and (${payouts.batchId} is null or ${payouts.state} = 'failed'))`;
}
