import { desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { products } from '../../db/schema/catalog.ts';
import { payoutLines } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Locale } from '../../domain/locale.ts';
import { runWeekExpression } from './payout-expressions.ts';

/** What the holder of a share may read of its sale. Only the seller reads the customer. */
export function getSaleFields(holderId: SQLWrapper, locale: Locale) {
  return {
    saleId: sales.id,
    code: sales.code,
    productName: sql<string>`${products.name} ->> ${locale}`,
    date: sales.date,
    customerName: sql<string | null>`
      case when ${sales.sellerId} = ${holderId} then ${sales.customerName} end`,
  };
}

/** The ledger lines that match `condition`, latest first. */
export function selectLines(db: Database, condition: SQL | undefined, locale: Locale) {
  return db
    .select({
      ...getSaleFields(payoutLines.userId, locale),
      id: payoutLines.id,
      kind: payoutLines.kind,
      amountMxn: payoutLines.amountMxn,
      occurredAt: payoutLines.occurredAt,
      payoutId: payoutLines.payoutId,
      runWeek: runWeekExpression,
    })
    .from(payoutLines)
    .innerJoin(sales, eq(sales.id, payoutLines.saleId))
    .innerJoin(products, eq(products.id, sales.productId))
    .where(condition)
    .orderBy(desc(payoutLines.occurredAt), desc(payoutLines.id));
}
