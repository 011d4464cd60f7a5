import { eq } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { syncPayment } from './sync-payment.ts';

/** A callback is only a trigger: the outcome is read from the gateway. */
export async function receivePaymentCallback(
  dependencies: Dependencies,
  paymentIntentId: string,
): Promise<void> {
  const [sale] = await dependencies.db
    .select({ id: sales.id })
    .from(sales)
    .where(eq(sales.paymentIntentId, paymentIntentId));
  // An intent is stored before its card form is shown, so an unknown one belongs to no sale.
  if (sale) await syncPayment(dependencies, sale.id);
}
