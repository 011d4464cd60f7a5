import { and, desc, eq } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { matchOlderThanCursor, toPage } from '../../http/pagination.ts';
import { findCoverPhotos } from '../catalog/product-photos.ts';
import { matchEffectiveState, matchSaleSearch } from './sale-filters.ts';
import { buildScopeFilter } from './sale-scope.ts';
import { selectSaleRows, toSaleSummary } from './sale-views.ts';
import type { SaleListQuery } from './schemas.ts';

/** Newest first. */
export async function listSales(
  dependencies: Dependencies,
  { readerId, locale }: { readerId: string; locale: Locale },
  { scope, state, q, leadId, limit, cursor }: SaleListQuery,
) {
  const { db, clock, config } = dependencies;
  const now = clock.getTime();
  const { condition, searchText } = await buildScopeFilter(db, readerId, scope);
  const rows = await selectSaleRows(db, readerId)
    .where(
      and(
        condition,
        matchEffectiveState(state, now),
        matchSaleSearch(q, searchText),
        // A lead is a customer too, so a member cannot filter teammates' sales by it.
        leadId && searchText ? eq(sales.sellerId, readerId) : undefined,
        leadId ? eq(sales.leadId, leadId) : undefined,
        matchOlderThanCursor(sales.createdAt, sales.id, cursor),
      ),
    )
    .orderBy(desc(sales.createdAt), desc(sales.id))
    .limit(limit + 1);

  const productIds = rows.map((row) => row.sale.productId);
  const coverPhotos = await findCoverPhotos(dependencies, productIds);
  return toPage(
    rows.map((row) => toSaleSummary(row, { config, readerId, locale, now, coverPhotos })),
    limit,
    (sale) => [sale.createdAt, sale.id],
  );
}
