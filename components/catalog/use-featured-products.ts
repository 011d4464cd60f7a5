import { useMemo } from 'react';
import { selectProducts } from '@domain/catalog-filter';
import { useMe } from '@/store/api/account';
import { type Product, useCatalog } from '@/store/api/catalog';

const MAX_FEATURED_COUNT = 5;

/** The first products of `zone` that the operator marked for the partner's type. */
export function useFeaturedProducts(zone: string | null): Product[] {
  const { partnerType } = useMe();
  const { data: catalog } = useCatalog();
  return useMemo(() => {
    const criteria = { zone: zone ?? undefined, recommended: true, partnerType };
    return selectProducts(catalog ?? [], criteria).slice(0, MAX_FEATURED_COUNT);
  }, [catalog, zone, partnerType]);
}
