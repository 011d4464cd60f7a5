import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { products } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { createNotFoundError } from '../../errors.ts';

export function selectProductName(locale: Locale) {
  return sql<string>`${products.name} ->> ${locale}`;
}

/** The columns of a sale that a scanner may read. The query must join `products`. */
export function getBookingColumns(locale: Locale) {
  return {
    id: sales.id,
    code: sales.code,
    state: sales.state,
    productId: sales.productId,
    productName: selectProductName(locale),
    date: sales.date,
    slot: sales.slot,
    adults: sales.adults,
    children: sales.children,
    customerName: sales.customerName,
    customerLocale: sales.customerLocale,
    flightNumber: sales.flightNumber,
    pickupLocation: sales.pickupLocation,
    notes: sales.notes,
    checkedInAt: sales.checkedInAt,
    expiresAt: sales.expiresAt,
  };
}

export function selectBookings(db: Database, locale: Locale) {
  return db
    .select(getBookingColumns(locale))
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId));
}

export async function getBooking({ db, clock }: Dependencies, saleId: string, locale: Locale) {
  const [booking] = await selectBookings(db, locale).where(eq(sales.id, saleId));
  if (!booking) throw createNotFoundError('Sale');
  return { ...booking, state: getEffectiveState(booking, clock.getTime()) };
}
export type Booking = Awaited<ReturnType<typeof getBooking>>;
