import { calculateCommission, type Pricing } from './commission.ts';
import type { PartnerType } from './partner.ts';
import type { ProductCategory, TravellerTag } from './product.ts';
import { containsTerms, splitSearchTerms } from './text.ts';

export const PRODUCT_SORTS = ['recommended', 'commission', 'price_asc', 'price_desc'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const DURATION_RANGES = ['short', 'half_day', 'full_day'] as const;
export type DurationRange = (typeof DURATION_RANGES)[number];

const MAX_SHORT_MINUTES = 3 * 60;
const MAX_HALF_DAY_MINUTES = 6 * 60;

export interface FilterableProduct extends Pricing {
  id: string;
  category: ProductCategory;
  zone: string;
  durationMinutes: number | null;
  tags: readonly TravellerTag[];
  partnerTypes: readonly PartnerType[];
  searchTitle: string;
  searchText: string;
  /** ISO 8601 in UTC, so that it sorts as text. */
  createdAt: string;
}

export interface ProductCriteria {
  q?: string;
  category?: ProductCategory;
  zone?: string;
  /** Bounds of the adult price, inclusive. */
  minPriceMxn?: number;
  maxPriceMxn?: number;
  /** A product matches any of these. */
  durations?: readonly DurationRange[];
  /** A product matches all of these. */
  tags?: readonly TravellerTag[];
  /** Keeps only the products that suit `partnerType`. */
  recommended?: boolean;
  sort?: ProductSort;
  /** The `recommended` sort ranks the products that suit this type first. */
  partnerType?: PartnerType | null;
}

function getDurationRange(durationMinutes: number): DurationRange {
  if (durationMinutes <= MAX_SHORT_MINUTES) return 'short';
  return durationMinutes <= MAX_HALF_DAY_MINUTES ? 'half_day' : 'full_day';
}

function matchesDuration(product: FilterableProduct, durations: readonly DurationRange[]): boolean {
  if (durations.length === 0) return true;
  return (
    product.durationMinutes !== null &&
    durations.includes(getDurationRange(product.durationMinutes))
  );
}

function suitsPartner(product: FilterableProduct, { partnerType }: ProductCriteria): boolean {
  return !!partnerType && product.partnerTypes.includes(partnerType);
}

/** A lower rank comes first. */
function getRank(product: FilterableProduct, criteria: ProductCriteria, terms: string[]): number {
  switch (criteria.sort ?? 'recommended') {
    case 'recommended':
      // A match in the title outranks the partner's type, which outranks the rest.
      return (
        (containsTerms(product.searchTitle, terms) ? 0 : 2) +
        (suitsPartner(product, criteria) ? 0 : 1)
      );
    case 'commission':
      return -calculateCommission(product, { adults: 1, children: 0 });
    case 'price_asc':
      return product.priceAdultMxn;
    case 'price_desc':
      return -product.priceAdultMxn;
  }
}

/** Ascending `rank`, then newest first, then `id`: a total order that does not depend on the input's. */
export type ProductSortKey = [rank: number, createdAt: string, id: string];

export function compareSortKeys(first: ProductSortKey, second: ProductSortKey): number {
  if (first[0] !== second[0]) return first[0] - second[0];
  if (first[1] !== second[1]) return first[1] > second[1] ? -1 : 1;
  if (first[2] !== second[2]) return first[2] < second[2] ? -1 : 1;
  return 0;
}

/** The products that match `criteria`, in order, each with its sort key. */
export function rankProducts<Product extends FilterableProduct>(
  products: readonly Product[],
  criteria: ProductCriteria,
): { product: Product; sortKey: ProductSortKey }[] {
  const { category, zone, minPriceMxn = 0, maxPriceMxn = Infinity } = criteria;
  const { durations = [], tags = [] } = criteria;
  const terms = splitSearchTerms(criteria.q ?? '');
  return products
    .filter(
      (product) =>
        (!category || product.category === category) &&
        (!zone || product.zone === zone) &&
        product.priceAdultMxn >= minPriceMxn &&
        product.priceAdultMxn <= maxPriceMxn &&
        matchesDuration(product, durations) &&
        tags.every((tag) => product.tags.includes(tag)) &&
        (!criteria.recommended || suitsPartner(product, criteria)) &&
        containsTerms(product.searchText, terms),
    )
    .map((product) => {
      const rank = getRank(product, criteria, terms);
      const sortKey: ProductSortKey = [rank, product.createdAt, product.id];
      return { product, sortKey };
    })
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
}

export function selectProducts<Product extends FilterableProduct>(
  products: readonly Product[],
  criteria: ProductCriteria,
): Product[] {
  return rankProducts(products, criteria).map(({ product }) => product);
}

/** The zones of `products`, the one with the most products first. */
export function countProductsByZone(
  products: readonly Pick<FilterableProduct, 'zone'>[],
): { zone: string; productCount: number }[] {
  const counts = new Map<string, number>();
  for (const { zone } of products) counts.set(zone, (counts.get(zone) ?? 0) + 1);
  return [...counts]
    .map(([zone, productCount]) => ({ zone, productCount }))
    .sort(
      (first, second) =>
        second.productCount - first.productCount || (first.zone < second.zone ? -1 : 1),
    );
}
