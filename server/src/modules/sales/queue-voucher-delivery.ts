import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { vouchers } from '../../db/schema/sales.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { deliverVoucherJob } from './jobs.ts';

/** Has the sale's voucher mailed again, with the address, date and slot that it has by then. */
export async function queueVoucherDelivery(tx: Database, saleId: string, now: Date): Promise<void> {
  await tx
    .update(vouchers)
    .set({
      deliveryState: 'pending',
      deliveryNumber: sql`${vouchers.deliveryNumber} + 1`,
      queuedAt: now,
    })
    .where(eq(vouchers.saleId, saleId));
  await enqueueJobs(tx, deliverVoucherJob, [{ saleId }]);
}
