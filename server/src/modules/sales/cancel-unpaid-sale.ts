import type { Database } from '../../db/connection.ts';
import type { Sale } from '../../db/schema/sales.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { changeSaleState } from './change-sale-state.ts';
import { cancelIntentJob } from './jobs.ts';

/** Cancels a locked `awaiting_payment` sale. `syncPayment` refunds a capture that arrives later. */
export async function cancelUnpaidSale(tx: Database, sale: Sale, now: Date): Promise<Sale> {
  const cancelledSale = await changeSaleState(tx, sale, { state: 'cancelled', now });
  if (sale.paymentIntentId) await enqueueJobs(tx, cancelIntentJob, [{ saleId: sale.id }]);
  return cancelledSale;
}
