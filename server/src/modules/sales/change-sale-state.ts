import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Sale, saleEvents, sales } from '../../db/schema/sales.ts';
import { canTransition, type SaleState } from '../../domain/sale-state.ts';
import { type ApiError, createConflictError } from '../../errors.ts';
import { publishSaleUpdate } from './notify-sale.ts';

export function createSaleStateError(state: SaleState, action: string): ApiError {
  return createConflictError('invalid_sale_state', `A sale in state ${state} cannot ${action}`, {
    state,
  });
}

/** Stores the transition from `sale.state`, with its timeline row, and announces it. */
export async function changeSaleState(
  tx: Database,
  sale: Sale,
  { state, now }: { state: Exclude<SaleState, 'awaiting_payment'>; now: Date },
): Promise<Sale> {
  if (!canTransition(sale.state, state)) throw createSaleStateError(sale.state, `become ${state}`);
  const [changedSale] = await tx
    .update(sales)
    .set({
      state,
      paidAt: state === 'paid' ? now : undefined,
      checkedInAt: state === 'checked_in' ? now : undefined,
    })
    .where(and(eq(sales.id, sale.id), eq(sales.state, sale.state)))
    .returning();
  if (!changedSale) {
    throw createConflictError('invalid_sale_state', `The sale is no longer ${sale.state}`);
  }
  await tx.insert(saleEvents).values({ saleId: sale.id, type: state, createdAt: now });
  await publishSaleUpdate(tx, sale.id);
  return changedSale;
}
