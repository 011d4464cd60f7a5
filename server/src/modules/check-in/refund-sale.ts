import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Sale } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { canTransition } from '../../domain/sale-state.ts';
import { createSaleStateError } from '../sales/change-sale-state.ts';
import { decideRefund } from '../sales/decide-refund.ts';
import { lockSale } from '../sales/lock-sale.ts';
import { type Actor, recordSaleAction } from './record-sale-action.ts';

export async function refundLockedSale(tx: Database, actor: Actor, sale: Sale, reason: string) {
  if (!canTransition(sale.state, 'refunded')) throw createSaleStateError(sale.state, 'be refunded');
  const refundedSale = await decideRefund(tx, sale, { cause: 'operator', reason, now: actor.now });
  const details = { code: sale.code, formerState: sale.state, amountMxn: sale.totalMxn };
  await recordSaleAction(tx, actor, { verb: 'refund', saleId: sale.id, details });
  return refundedSale;
}

/** Voids the voucher and the commission at once; a retried job returns the money. */
export function refundSale(
  { db, clock }: Dependencies,
  operator: Operator,
  saleId: string,
  { reason }: { reason: string },
): Promise<Sale> {
  return db.transaction(async (tx) => {
    const sale = await lockSale(tx, saleId);
    return refundLockedSale(tx, { operator, now: clock.getTime() }, sale, reason);
  });
}
