import { desc, eq } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCatalog } from './catalog-cache.ts';

const SCANNED_SALE_COUNT = 100;
const MAX_PRODUCT_COUNT = 8;

/** The active products of the seller's latest sales, most recent first. */
export async function listRecentlySoldProductIds(
  dependencies: Dependencies,
  sellerId: string,
): Promise<string[]> {
  const { activeProductsById } = await getCatalog(dependencies);
  const rows = await dependencies.db
    .select({ productId: sales.productId })
    .from(sales)
    .where(eq(sales.sellerId, sellerId))
    .orderBy(desc(sales.createdAt), desc(sales.id))
    .limit(SCANNED_SALE_COUNT);
  return [...new Set(rows.map(({ productId }) => productId))]
    .filter((productId) => activeProductsById.has(productId))
    .slice(0, MAX_PRODUCT_COUNT);
}
