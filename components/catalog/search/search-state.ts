import type { DurationRange, ProductSort } from '@domain/catalog-filter';
import type { ProductCategory, TravellerTag } from '@domain/product';

/** What the filter sheet edits. */
export interface ProductFilters {
  minPriceMxn?: number;
  maxPriceMxn?: number;
  durations: DurationRange[];
  tags: TravellerTag[];
  date?: string;
}

export interface SearchState {
  q: string;
  /** Null for every zone. */
  zone: string | null;
  /** The selected chip. */
  group: ProductCategory | 'all' | 'favourites' | 'recommended';
  filters: ProductFilters;
  sort: ProductSort;
}

export const NO_FILTERS: ProductFilters = { durations: [], tags: [] };

/** Every product of the zone. */
export const UNFILTERED_STATE = { q: '', group: 'all', filters: NO_FILTERS } as const;

export function hasPriceFilter({ minPriceMxn, maxPriceMxn }: ProductFilters): boolean {
  return minPriceMxn !== undefined || maxPriceMxn !== undefined;
}

export function countFilters(filters: ProductFilters): number {
  const singleFilterCount = [hasPriceFilter(filters), filters.date].filter(Boolean).length;
  return singleFilterCount + filters.durations.length + filters.tags.length;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
