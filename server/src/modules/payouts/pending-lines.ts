import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { countWhere, getOnlyRow } from '../../db/query-helpers.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { products } from '../../db/schema/catalog.ts';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import type { Locale } from '../../domain/locale.ts';
import { dateSchema, idSchema, slotSchema } from '../../http/field-schemas.ts';
import { decodeCursor, type PageQuery, toPage } from '../../http/pagination.ts';
import { sumCentavos } from './payout-expressions.ts';
import { getSaleFields } from './select-lines.ts';

/** `earnedAt` is null for every share of a paid sale; naming it narrows the index scan. */
function matchPendingShares(userId: string) {
  return and(
    eq(commissionShares.userId, userId),
    isNull(commissionShares.earnedAt),
    eq(sales.state, 'paid'),
  );
}

function matchOverdueSales(today: string) {
  return sql<boolean>`${sales.date} < ${today}`;
}

function matchLaterThanCursor(cursor: string) {
  const [date, slot, id] = decodeCursor(cursor, z.tuple([dateSchema, slotSchema, idSchema]));
  return sql`(${sales.date}, ${sales.slot}, ${sales.id}) > (${date}, ${slot}, ${id})`;
}

export async function sumPendingLines(db: Database, userId: string, today: string) {
  const rows = await db
    .select({
      pendingCheckInMxn: sumCentavos(commissionShares.amountMxn),
      pendingCheckInCount: count(),
      overdueCheckInCount: countWhere(matchOverdueSales(today)),
    })
    .from(commissionShares)
    .innerJoin(sales, eq(sales.id, commissionShares.saleId))
    .where(matchPendingShares(userId));
  return getOnlyRow(rows);
}

/** The partner's shares that wait for check-in, earliest departure first. */
export function listPendingLines(
  { db, clock }: Dependencies,
  { userId, locale, limit, cursor }: PageQuery & { userId: string; locale: Locale },
) {
  const today = toCancunDate(clock.getTime());
  return readSnapshot(db, async (tx) => {
    const rows = await tx
      .select({
        ...getSaleFields(commissionShares.userId, locale),
        id: commissionShares.id,
        amountMxn: commissionShares.amountMxn,
        slot: sales.slot,
        isOverdue: matchOverdueSales(today),
        missingCheckInReportedAt: missingCheckInReports.createdAt,
      })
      .from(commissionShares)
      .innerJoin(sales, eq(sales.id, commissionShares.saleId))
      .innerJoin(products, eq(products.id, sales.productId))
      .leftJoin(missingCheckInReports, eq(missingCheckInReports.saleId, sales.id))
      .where(and(matchPendingShares(userId), cursor ? matchLaterThanCursor(cursor) : undefined))
      .orderBy(sales.date, sales.slot, sales.id)
      .limit(limit + 1);
    const { pendingCheckInMxn } = await sumPendingLines(tx, userId, today);
    return {
      ...toPage(rows, limit, (line) => [line.date, line.slot, line.saleId]),
      totalMxn: pendingCheckInMxn,
    };
  });
}
