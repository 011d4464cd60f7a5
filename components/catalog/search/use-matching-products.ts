import { useMemo } from 'react';
import { listScheduledDepartures } from '@domain/availability';
import { selectProducts } from '@domain/catalog-filter';
import { useMe } from '@/store/api/account';
import {
  type Product,
  useAvailableProductIds,
  useCatalog,
  useFavouriteProductIds,
} from '@/store/api/catalog';
import type { SearchState } from './search-state';

function keepProductIds(products: Product[], productIds: string[]): Product[] {
  const idSet = new Set(productIds);
  return products.filter(({ id }) => idSet.has(id));
}

/** Without `availableIds`, as when offline, the schedule decides and free seats are unknown. */
function keepAvailable(products: Product[], date: string, availableIds: string[] | undefined) {
  if (availableIds) return keepProductIds(products, availableIds);
  const now = new Date();
  return products.filter((product) => listScheduledDepartures(product, [date], now).length > 0);
}

/** Searches the cached catalog with the server's own filter, so it works the same offline. */
export function useMatchingProducts({ q, zone, group, filters, sort }: SearchState) {
  const { partnerType } = useMe();
  const { data: catalog } = useCatalog();
  const { data: favouriteIds } = useFavouriteProductIds();
  const availabilityQuery = useAvailableProductIds(filters.date);
  const availableIds = availabilityQuery.data;

  const candidates = useMemo(() => {
    const products = catalog ?? [];
    const groupProducts =
      group === 'favourites' ? keepProductIds(products, favouriteIds ?? []) : products;
    return filters.date ? keepAvailable(groupProducts, filters.date, availableIds) : groupProducts;
  }, [catalog, group, favouriteIds, filters.date, availableIds]);

  const matches = useMemo(() => {
    const isCategory = group !== 'all' && group !== 'favourites' && group !== 'recommended';
    const productsInAllZones = selectProducts(candidates, {
      ...filters,
      q,
      sort,
      partnerType,
      category: isCategory ? group : undefined,
      recommended: group === 'recommended',
    });
    // The favourites are the partner's own short list, which no zone narrows.
    const products =
      zone && group !== 'favourites'
        ? productsInAllZones.filter((product) => product.zone === zone)
        : productsInAllZones;
    return { products, otherZoneCount: productsInAllZones.length - products.length };
  }, [candidates, filters, q, sort, partnerType, group, zone]);

  const areSeatsUnknown =
    !!filters.date && !availableIds && (availabilityQuery.isError || availabilityQuery.isPaused);
  return { ...matches, areSeatsUnknown };
}
