import type { Dependencies } from '../../dependencies.ts';
import { selectProducts } from '../../domain/catalog-filter.ts';
import type { Locale } from '../../domain/locale.ts';
import { getCatalog } from '../catalog/catalog-cache.ts';
import { listFavouriteProductIds } from '../catalog/favourites.ts';
import { localizeProduct } from '../catalog/product-views.ts';
import type { LocalizedProduct } from '../catalog/schemas.ts';
import type { PublishedPage } from './find-published-page.ts';

const MAX_FAVOURITE_COUNT = 60;
const MAX_PICK_COUNT = 12;

/** The picks for the partner's type, or any product when it has none; the home zone comes first. */
function selectPicks(products: LocalizedProduct[], { partner }: PublishedPage) {
  const picks = selectProducts(products, { recommended: true, partnerType: partner.partnerType });
  const candidates = picks.length > 0 ? picks : products;
  return [
    ...candidates.filter(({ zone }) => zone === partner.zone),
    ...candidates.filter(({ zone }) => zone !== partner.zone),
  ].slice(0, MAX_PICK_COUNT);
}

/** The partner's active favourites, newest first; without any, their picks. */
export async function listPageProducts(
  dependencies: Dependencies,
  page: PublishedPage,
  locale: Locale,
): Promise<LocalizedProduct[]> {
  const [catalog, favouriteIds] = await Promise.all([
    getCatalog(dependencies),
    listFavouriteProductIds(dependencies.db, page.partner.id),
  ]);
  const favourites = favouriteIds
    .flatMap((productId) => catalog.activeProductsById.get(productId) ?? [])
    .slice(0, MAX_FAVOURITE_COUNT)
    .map((product) => localizeProduct(product, locale));
  return favourites.length > 0 ? favourites : selectPicks(catalog.localizedProducts[locale], page);
}
