import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { type Sale, sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError } from '../../errors.ts';
import { checkInText } from '../../i18n/check-in.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { markSlotClosed } from '../catalog/close-slot.ts';
import { cancelUnpaidSale } from '../sales/cancel-unpaid-sale.ts';
import { notifySeller } from '../sales/notify-sale.ts';
import { matchOpenSales, previewClosure } from './preview-closure.ts';
import { type Actor, recordSaleAction } from './record-sale-action.ts';
import { refundLockedSale } from './refund-sale.ts';
import { rescheduleLockedSale } from './reschedule-sale.ts';
import type { Closure } from './schemas.ts';

async function cancelLockedSale(tx: Database, actor: Actor, sale: Sale): Promise<void> {
  await cancelUnpaidSale(tx, sale, actor.now);
  await notifySeller(tx, sale, {
    kind: 'sale_changed',
    now: actor.now,
    getText: (locale, labels) => checkInText[locale].cancelledByClosure(labels),
  });
  const details = { code: sale.code };
  await recordSaleAction(tx, actor, { verb: 'cancel', saleId: sale.id, details });
}

/**
 * Closes a departure, cancels its unpaid sales, and moves its paid sales to `moveTo` or refunds
 * them. If one cannot be moved, the departure stays closed, no sale changes, and the call can be
 * repeated with another `moveTo`.
 */
export async function closeDeparture(
  { db, clock }: Dependencies,
  operator: Operator,
  { reason, moveTo, ...departure }: Closure,
) {
  const actor = { operator, now: clock.getTime() };
  const { product, isClosed, paidCount, unpaidCount } = await previewClosure(db, departure);
  // A slot that was removed from the product can still have sales.
  if (!product.slots.includes(departure.slot) && paidCount + unpaidCount === 0) {
    const message = "must be one of the product's slots";
    throw createValidationError({ path: 'slot', code: 'slot_unknown', message });
  }

  // Sales are locked before slots everywhere, so the slot's lock must end before theirs begin.
  await db.transaction(async (tx) => {
    await markSlotClosed(tx, departure);
    if (isClosed) return;
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: 'product.close_slot',
      entityId: product.id,
      details: { date: departure.date, slot: departure.slot },
      createdAt: actor.now,
    });
  });

  return db.transaction(async (tx) => {
    const openSales = await tx
      .select()
      .from(sales)
      .where(matchOpenSales(departure))
      .orderBy(sales.id)
      .for('no key update');
    for (const sale of openSales) {
      if (sale.state !== 'paid') await cancelLockedSale(tx, actor, sale);
      else if (moveTo) await rescheduleLockedSale(tx, actor, sale, moveTo);
      else await refundLockedSale(tx, actor, sale, reason);
    }
    const paidSaleCount = openSales.filter((sale) => sale.state === 'paid').length;
    return {
      cancelledCount: openSales.length - paidSaleCount,
      movedCount: moveTo ? paidSaleCount : 0,
      refundedCount: moveTo ? 0 : paidSaleCount,
    };
  });
}
