import type { Product } from '@/store/api/catalog';

/** The products of `zone`, then the others, each in their given order. */
export function sortZoneFirst(products: Product[], zone: string | null): Product[] {
  return [
    ...products.filter((product) => product.zone === zone),
    ...products.filter((product) => product.zone !== zone),
  ];
}
