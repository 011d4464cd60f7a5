import { asc, inArray } from 'drizzle-orm';
import { memoizeByKey } from '../../db/query-helpers.ts';
import { productPhotos, products } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countProductsByZone } from '../../domain/catalog-filter.ts';
import { mapLocales } from '../../domain/locale.ts';
import type { EventListener } from '../../realtime/event-listener.ts';
import { type ProductPhoto, toPhotoUrls } from './product-photos.ts';
import { localizeProduct, type ProductDetails, toProductDetails } from './product-views.ts';

/** Without `productIds`, every product. */
async function loadProducts({ db, config }: Dependencies, productIds?: string[]) {
  const [productRows, photoRows] = await Promise.all([
    db
      .select()
      .from(products)
      .where(productIds && inArray(products.id, productIds)),
    db
      .select()
      .from(productPhotos)
      .where(productIds && inArray(productPhotos.productId, productIds))
      .orderBy(asc(productPhotos.position)),
  ]);
  const photosByProductId = new Map<string, ProductPhoto[]>(productRows.map(({ id }) => [id, []]));
  for (const photo of photoRows) {
    photosByProductId.get(photo.productId)?.push(toPhotoUrls(config, photo));
  }
  return productRows.map((product) =>
    toProductDetails(config, product, photosByProductId.get(product.id) ?? []),
  );
}

// An unchanged product keeps its objects across snapshots, and with them its serialized JSON.
const getLocalizations = memoizeByKey((product: ProductDetails) =>
  mapLocales((locale) => localizeProduct(product, locale)),
);

function compareNewestFirst(first: ProductDetails, second: ProductDetails): number {
  return second.createdAt.getTime() - first.createdAt.getTime() || (first.id < second.id ? 1 : -1);
}

function buildCatalog(unorderedProducts: ProductDetails[]) {
  const allProducts = unorderedProducts.toSorted(compareNewestFirst);
  const activeProducts = allProducts.filter((product) => product.active);
  return {
    /** Newest first, inactive ones included. */
    allProducts,
    activeProductsById: new Map(activeProducts.map((product) => [product.id, product])),
    /** The active products in each language. */
    localizedProducts: mapLocales((locale) =>
      activeProducts.map((product) => getLocalizations(product)[locale]),
    ),
    zones: countProductsByZone(activeProducts).map(({ zone }) => zone),
  };
}

/** An immutable snapshot: values derived from it can be memoized on its objects. */
type Catalog = ReturnType<typeof buildCatalog>;

/** Reads `staleIds` again on top of `previousCatalog` or, without one, every product. */
async function loadCatalog(
  dependencies: Dependencies,
  previousCatalog: Promise<Catalog> | undefined,
  staleIds: string[],
): Promise<Catalog> {
  if (!previousCatalog) return buildCatalog(await loadProducts(dependencies));
  const { allProducts } = await previousCatalog;
  const unchangedProducts = allProducts.filter(({ id }) => !staleIds.includes(id));
  return buildCatalog([...unchangedProducts, ...(await loadProducts(dependencies, staleIds))]);
}

// The cache holds the load's promise, not its result, so a load that an invalidation overtakes
// serves only the requests that were already waiting for it.
const getCache = memoizeByKey((eventListener: EventListener) => {
  const cache: { catalog?: Promise<Catalog>; staleIds: Set<string> } = { staleIds: new Set() };
  eventListener.on('event', ({ type, id }) => {
    if (type === 'product.updated') cache.staleIds.add(id);
  });
  eventListener.on('reconnect', () => {
    cache.catalog = undefined;
  });
  return cache;
});

export function invalidateProduct({ eventListener }: Dependencies, productId: string): void {
  getCache(eventListener).staleIds.add(productId);
}

export function getCatalog(dependencies: Dependencies): Promise<Catalog> {
  const cache = getCache(dependencies.eventListener);
  if (cache.catalog && cache.staleIds.size === 0) return cache.catalog;
  cache.catalog = loadCatalog(dependencies, cache.catalog, [...cache.staleIds]).catch(
    (error: unknown) => {
      cache.catalog = undefined;
      throw error;
    },
  );
  cache.staleIds.clear();
  return cache.catalog;
}
