import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { products } from '../../db/schema/catalog.ts';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { matchOlderThanCursor, toPage } from '../../http/pagination.ts';
import { matchEffectiveState, matchSaleSearch } from '../sales/sale-filters.ts';
import { matchSaleProblem } from './sale-problems.ts';
import type { OperatorSaleQuery } from './schemas.ts';
import { getBookingColumns } from './select-bookings.ts';

export function selectOperatorSales(db: Database, locale: Locale) {
  return db
    .select({
      ...getBookingColumns(locale),
      sellerId: sales.sellerId,
      sellerName: users.name,
      teamId: sales.teamId,
      leadId: sales.leadId,
      customerPhone: sales.customerPhone,
      customerEmail: sales.customerEmail,
      totalMxn: sales.totalMxn,
      commissionMxn: sales.commissionMxn,
      paymentIntentId: sales.paymentIntentId,
      paidAt: sales.paidAt,
      createdAt: sales.createdAt,
      missingCheckInReportedAt: missingCheckInReports.createdAt,
    })
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId))
    .innerJoin(users, eq(users.id, sales.sellerId))
    .leftJoin(missingCheckInReports, eq(missingCheckInReports.saleId, sales.id));
}

/** Every partner's sales, newest first. */
export async function listOperatorSales(
  { db, clock }: Dependencies,
  { q, state, date, productId, sellerId, problem, cursor, limit }: OperatorSaleQuery,
  locale: Locale,
) {
  const now = clock.getTime();
  const rows = await selectOperatorSales(db, locale)
    .where(
      and(
        matchSaleSearch(q),
        matchEffectiveState(state, now),
        date ? eq(sales.date, date) : undefined,
        productId ? eq(sales.productId, productId) : undefined,
        sellerId ? eq(sales.sellerId, sellerId) : undefined,
        problem && matchSaleProblem(problem, now),
        matchOlderThanCursor(sales.createdAt, sales.id, cursor),
      ),
    )
    .orderBy(desc(sales.createdAt), desc(sales.id))
    .limit(limit + 1);
  const summaries = rows.map((row) => ({ ...row, state: getEffectiveState(row, now) }));
  return toPage(summaries, limit, (sale) => [sale.createdAt, sale.id]);
}
