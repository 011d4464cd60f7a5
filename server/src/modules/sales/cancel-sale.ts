import type { Dependencies } from '../../dependencies.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { cancelUnpaidSale } from './cancel-unpaid-sale.ts';
import { createSaleStateError } from './change-sale-state.ts';
import { lockSale } from './lock-sale.ts';
import { readOwnSale } from './read-sale.ts';
import { trySyncPayment } from './sync-payment.ts';

/** Cancels the seller's unpaid sale. Idempotent, so a lost response can be retried. */
export async function cancelSale(
  dependencies: Dependencies,
  sellerId: string,
  saleId: string,
): Promise<void> {
  const { db, clock } = dependencies;
  // A customer who has just paid keeps the booking, even if the callback has not arrived.
  await trySyncPayment(dependencies, await readOwnSale(db, sellerId, saleId));

  await db.transaction(async (tx) => {
    const sale = await lockSale(tx, saleId);
    const now = clock.getTime();
    const state = getEffectiveState(sale, now);
    if (state === 'cancelled') return;
    if (state !== 'awaiting_payment') throw createSaleStateError(state, 'be cancelled');
    await cancelUnpaidSale(tx, sale, now);
  });
}
