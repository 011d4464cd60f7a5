import { and, eq, gt, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import { refunds, sales, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, toCancunDate } from '../../domain/calendar.ts';
import { SALE_PROBLEMS, type SaleProblem } from './schemas.ts';

/** A mismatched capture is refunded automatically, so no action of the operator's ends its report. */
const CAPTURE_MISMATCH_REPORT_MS = 7 * DAY_MS;

function matchSalesWithRow(
  table: typeof vouchers | typeof refunds | typeof missingCheckInReports,
  condition: SQL = sql`true`,
): SQL {
  return sql`${sales.id} in (select ${table.saleId} from ${table} where ${condition})`;
}

/** The condition on `sales` for those that need the operator's attention because of `problem`. */
export function matchSaleProblem(problem: SaleProblem, now: Date): SQL | undefined {
  const isPaid = eq(sales.state, 'paid');
  switch (problem) {
    case 'past_date':
      return and(isPaid, lt(sales.date, toCancunDate(now)));
    case 'reported_missing_check_in':
      return and(isPaid, matchSalesWithRow(missingCheckInReports));
    case 'voucher_failed':
      return and(isPaid, matchSalesWithRow(vouchers, eq(vouchers.deliveryState, 'failed')));
    case 'refund_failing':
      return matchSalesWithRow(
        refunds,
        and(isNull(refunds.completedAt), gt(refunds.failureCount, 0)),
      );
    case 'capture_mismatch':
      return matchSalesWithRow(
        refunds,
        and(
          eq(refunds.cause, 'capture_mismatch'),
          gt(refunds.decidedAt, addMilliseconds(now, -CAPTURE_MISMATCH_REPORT_MS)),
        ),
      );
  }
}

export function countSaleProblems({ db, clock }: Dependencies) {
  return Promise.all(
    SALE_PROBLEMS.map(async (problem) => ({
      problem,
      saleCount: await db.$count(sales, matchSaleProblem(problem, clock.getTime())),
    })),
  );
}
