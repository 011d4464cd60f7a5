import { and, eq, gte, inArray, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { refunds, sales, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS, toCancunDate } from '../../domain/calendar.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { completeRefundJob, deliverVoucherJob, syncPaymentJob } from './jobs.ts';

const MAX_INTENTS_PER_RUN = 5000;

/**
 * A pending voucher waits for the job that may be mailing it. A failed one waits longer, because
 * enqueueing it again restarts the backoff of its retries.
 */
const VOUCHER_REQUEUE_DELAYS_MS = { pending: 10 * MINUTE_MS, failed: 6 * HOUR_MS };

function requeueVouchers(db: Database, deliveryState: 'pending' | 'failed', now: Date) {
  return db.transaction(async (tx) => {
    const staleVoucherIds = tx
      .select({ id: vouchers.id })
      .from(vouchers)
      .innerJoin(sales, eq(sales.id, vouchers.saleId))
      .where(
        and(
          eq(vouchers.deliveryState, deliveryState),
          lte(vouchers.queuedAt, addMilliseconds(now, -VOUCHER_REQUEUE_DELAYS_MS[deliveryState])),
          eq(sales.state, 'paid'),
          gte(sales.date, toCancunDate(now)),
        ),
      )
      // Closing a departure locks several vouchers in another order, so waiting could deadlock.
      .for('no key update', { of: vouchers, skipLocked: true });
    const unsentVouchers = await tx
      .update(vouchers)
      .set({ queuedAt: now })
      .where(inArray(vouchers.id, staleVoucherIds))
      .returning({ saleId: vouchers.saleId });
    await enqueueJobs(tx, deliverVoucherJob, unsentVouchers);
  });
}

/** Recovers from lost callbacks and lost jobs by enqueueing whatever the rows show as unfinished. */
export async function reconcilePayments({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  const dueSales = await db
    .select({ saleId: sales.id })
    .from(sales)
    .where(lte(sales.intentSyncDueAt, now))
    .orderBy(sales.intentSyncDueAt)
    .limit(MAX_INTENTS_PER_RUN);
  await enqueueJobs(db, syncPaymentJob, dueSales);

  const unfinishedRefunds = await db
    .select({ saleId: refunds.saleId })
    .from(refunds)
    .where(isNull(refunds.completedAt));
  await enqueueJobs(db, completeRefundJob, unfinishedRefunds);

  await requeueVouchers(db, 'pending', now);
  await requeueVouchers(db, 'failed', now);
}
