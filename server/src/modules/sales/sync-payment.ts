import { PaymentGatewayError } from '../../adapters/payment-gateway.ts';
import type { Sale } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { applyIntent } from './apply-intent.ts';
import { readSale } from './read-sale.ts';

/** Reads the sale's intent from the gateway and applies it under the sale's row lock. */
export async function syncPayment(dependencies: Dependencies, saleId: string): Promise<Sale> {
  const sale = await readSale(dependencies.db, saleId);
  if (!sale.paymentIntentId) return sale;
  const intent = await dependencies.paymentGateway.getIntent(sale.paymentIntentId);
  return applyIntent(dependencies, saleId, intent);
}

/** Like `syncPayment`, but returns `sale` unchanged when the gateway fails. */
export async function trySyncPayment(dependencies: Dependencies, sale: Sale): Promise<Sale> {
  try {
    return await syncPayment(dependencies, sale.id);
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    dependencies.logger.warn({ err: error, saleId: sale.id }, 'Payment sync failed');
    return sale;
  }
}
