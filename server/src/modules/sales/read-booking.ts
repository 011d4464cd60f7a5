import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { products } from '../../db/schema/catalog.ts';
import { refunds, sales, vouchers } from '../../db/schema/sales.ts';
import { createNotFoundError } from '../../errors.ts';

async function readBookingWhere(db: Database, condition: SQL) {
  const [booking] = await db
    .select({
      sale: sales,
      product: products,
      voucher: vouchers,
      refund: refunds,
      sellerName: users.name,
    })
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId))
    .innerJoin(users, eq(users.id, sales.sellerId))
    .leftJoin(vouchers, eq(vouchers.saleId, sales.id))
    .leftJoin(refunds, eq(refunds.saleId, sales.id))
    .where(condition);
  if (!booking) throw createNotFoundError('Sale');
  return booking;
}

/** A sale with the rows that the customer's pages and mail are made from. */
export type Booking = Awaited<ReturnType<typeof readBookingWhere>>;

export function readBooking(db: Database, saleId: string): Promise<Booking> {
  return readBookingWhere(db, eq(sales.id, saleId));
}

export function readBookingByLink(db: Database, linkToken: string): Promise<Booking> {
  // A link that was pasted from a message can end in the sentence's punctuation.
  return readBookingWhere(db, eq(sales.linkToken, linkToken.replace(/[^\w-]/g, '')));
}
