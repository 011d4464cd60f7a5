import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { closedSlots, products } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import { createNotFoundError } from '../../errors.ts';
import { matchClosedSlot } from '../catalog/close-slot.ts';
import type { ProductDeparture } from '../catalog/lock-slot.ts';

export function matchOpenSales({ productId, date, slot }: ProductDeparture) {
  return and(
    eq(sales.productId, productId),
    eq(sales.date, date),
    eq(sales.slot, slot),
    inArray(sales.state, ['awaiting_payment', 'paid']),
  );
}

/** What closing `departure` now would affect. */
export async function previewClosure(db: Database, departure: ProductDeparture) {
  const [product] = await db.select().from(products).where(eq(products.id, departure.productId));
  if (!product) throw createNotFoundError('Product');
  const openSales = await db.select().from(sales).where(matchOpenSales(departure));
  const paidSales = openSales.filter((sale) => sale.state === 'paid');
  return {
    product,
    isClosed: (await db.$count(closedSlots, matchClosedSlot(departure))) > 0,
    paidCount: paidSales.length,
    paidMxn: paidSales.reduce((totalMxn, sale) => totalMxn + sale.totalMxn, 0),
    unpaidCount: openSales.length - paidSales.length,
  };
}
