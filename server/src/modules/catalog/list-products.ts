import { z } from 'zod';
import { memoizeByKey } from '../../db/query-helpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  compareSortKeys,
  type FilterableProduct,
  type ProductCriteria,
  type ProductSortKey,
  rankProducts,
} from '../../domain/catalog-filter.ts';
import type { Locale } from '../../domain/locale.ts';
import { decodeCursor, type Page, type PageQuery, toPage } from '../../http/pagination.ts';
import { getCatalog } from './catalog-cache.ts';
import type { OperatorProductQuery } from './operator-schemas.ts';
import type { ProductDetails } from './product-views.ts';
import { resolveZone } from './resolve-zone.ts';
import type { LocalizedProduct } from './schemas.ts';

const MAX_CACHED_RANKING_COUNT = 200;

type Ranking<Product> = { product: Product; sortKey: ProductSortKey }[];

const sortKeySchema = z.tuple([z.number(), z.string(), z.string()]);

function selectPage<Product>(ranking: Ranking<Product>, { limit, cursor }: PageQuery) {
  const lastSortKey = cursor && decodeCursor(cursor, sortKeySchema);
  const remainder = lastSortKey
    ? ranking.filter(({ sortKey }) => compareSortKeys(sortKey, lastSortKey) > 0)
    : ranking;
  const { items, nextCursor } = toPage(remainder, limit, ({ sortKey }) => sortKey);
  return { items: items.map(({ product }) => product), nextCursor };
}

// Most requests repeat a few combinations of zone, category and partner type.
const getCachedRankings = memoizeByKey<LocalizedProduct[], Map<string, Ranking<LocalizedProduct>>>(
  () => new Map(),
);

function getRanking(products: LocalizedProduct[], criteria: ProductCriteria) {
  const rankings = getCachedRankings(products);
  const cacheKey = JSON.stringify(criteria);
  const ranking = rankings.get(cacheKey) ?? rankProducts(products, criteria);
  if (rankings.size >= MAX_CACHED_RANKING_COUNT) rankings.clear();
  rankings.set(cacheKey, ranking);
  return ranking;
}

/** A page of the active products that match `criteria`. */
export async function listProducts(
  dependencies: Dependencies,
  locale: Locale,
  { limit, cursor, ...criteria }: ProductCriteria & PageQuery,
): Promise<Page<LocalizedProduct>> {
  const { localizedProducts, zones } = await getCatalog(dependencies);
  const zone = criteria.zone && resolveZone(zones, criteria.zone);
  const ranking = getRanking(localizedProducts[locale], { ...criteria, zone });
  return selectPage(ranking, { limit, cursor });
}

/** Active and inactive products in both languages, newest first. */
export async function listOperatorProducts(
  dependencies: Dependencies,
  { limit, cursor, active, ...criteria }: OperatorProductQuery,
): Promise<Page<ProductDetails>> {
  const { allProducts, zones } = await getCatalog(dependencies);
  const candidates = allProducts
    .filter((product) => active === undefined || product.active === active)
    .map((product): FilterableProduct & { details: ProductDetails } => ({
      ...product,
      createdAt: product.createdAt.toISOString(),
      details: product,
    }));
  const zone = criteria.zone && resolveZone(zones, criteria.zone);
  const page = selectPage(rankProducts(candidates, { ...criteria, zone }), { limit, cursor });
  return { ...page, items: page.items.map(({ details }) => details) };
}
