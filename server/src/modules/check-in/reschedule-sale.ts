import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { products } from '../../db/schema/catalog.ts';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Sale } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Departure } from '../../domain/availability.ts';
import { formatDate } from '../../domain/date-format.ts';
import { checkInText } from '../../i18n/check-in.ts';
import { reserveSeats } from '../catalog/reserve-seats.ts';
import { moveSale } from '../sales/move-sale.ts';
import { notifyShareHolders } from '../sales/notify-sale.ts';
import { queueVoucherDelivery } from '../sales/queue-voucher-delivery.ts';
import { lockPaidSale } from './lock-paid-sale.ts';
import { type Actor, recordSaleAction } from './record-sale-action.ts';

export async function rescheduleLockedSale(
  tx: Database,
  actor: Actor,
  sale: Sale,
  { date, slot }: Departure,
): Promise<Sale> {
  const { now } = actor;
  const saleId = sale.id;
  const product = getOnlyRow(
    await tx.select().from(products).where(eq(products.id, sale.productId)),
  );
  await reserveSeats(tx, { product, date, slot, party: sale, now, excludedSaleId: saleId });
  const movedSale = await moveSale(tx, sale, { date, slot, now });
  await queueVoucherDelivery(tx, saleId, now);
  // A report concerns the former date.
  await tx.delete(missingCheckInReports).where(eq(missingCheckInReports.saleId, saleId));
  await notifyShareHolders(tx, sale, {
    kind: 'sale_changed',
    now,
    getText: (locale, labels) =>
      checkInText[locale].rescheduled(labels, formatDate(date, locale, 'weekdayDayMonth')),
  });
  const details = { code: sale.code, formerDate: sale.date, formerSlot: sale.slot, date, slot };
  await recordSaleAction(tx, actor, { verb: 'reschedule', saleId, details });
  return movedSale;
}

/** Keeps the amounts and the QR, and mails the voucher again. Repeating it changes nothing. */
export function rescheduleSale(
  { db, clock }: Dependencies,
  operator: Operator,
  saleId: string,
  departure: Departure,
): Promise<Sale> {
  return db.transaction(async (tx) => {
    const sale = await lockPaidSale(tx, saleId, 'be rescheduled');
    if (sale.date === departure.date && sale.slot === departure.slot) return sale;
    return rescheduleLockedSale(tx, { operator, now: clock.getTime() }, sale, departure);
  });
}
