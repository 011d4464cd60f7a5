import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../domain/calendar.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { expireSale } from './expire-sale.ts';
import { cancelIntentJob } from './jobs.ts';
import { lockSale } from './lock-sale.ts';
import { matchOverdueSales } from './sale-filters.ts';
import { trySyncPayment } from './sync-payment.ts';

/** The sweep runs every minute; the next run takes what this one leaves. */
const MAX_SALES_PER_SWEEP = 2000;
/** While the gateway times out, longer sweeps would overlap until they occupy every worker. */
const MAX_SWEEP_DURATION_MS = 30_000;

/** Stores `expired` for unpaid sales past `expiresAt` and has their intents cancelled. */
export async function expireOverdueSales(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const deadline = addMilliseconds(clock.getTime(), MAX_SWEEP_DURATION_MS);
  const overdueSales = await db
    .select()
    .from(sales)
    .where(matchOverdueSales(clock.getTime()))
    .orderBy(sales.createdAt)
    .limit(MAX_SALES_PER_SWEEP);

  for (const overdueSale of overdueSales) {
    if (clock.getTime() >= deadline) return;
    // A capture made in time keeps its seats, even if the callback has not arrived.
    await trySyncPayment(dependencies, overdueSale);
    await db.transaction(async (tx) => {
      const sale = await lockSale(tx, overdueSale.id);
      if (sale.state !== 'awaiting_payment') return;
      await expireSale(tx, sale, clock.getTime());
      if (sale.paymentIntentId) await enqueueJobs(tx, cancelIntentJob, [{ saleId: sale.id }]);
    });
  }
}
