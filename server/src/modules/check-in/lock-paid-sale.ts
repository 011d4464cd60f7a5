import type { Database } from '../../db/connection.ts';
import type { Sale } from '../../db/schema/sales.ts';
import { createSaleStateError } from '../sales/change-sale-state.ts';
import { lockSale } from '../sales/lock-sale.ts';

/** Throws 409 for a sale in another state; `action` completes that error's message. */
export async function lockPaidSale(tx: Database, saleId: string, action: string): Promise<Sale> {
  const sale = await lockSale(tx, saleId);
  if (sale.state !== 'paid') throw createSaleStateError(sale.state, action);
  return sale;
}
