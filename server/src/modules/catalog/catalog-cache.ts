import { asc, desc } from 'drizzle-orm';
import { memoizeByKey } from '../../db/query-helpers.ts';
import { productPhotos, products } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countProductsByZone } from '../../domain/catalog-filter.ts';
import { mapLocales } from '../../domain/locale.ts';
import type { EventListener } from '../../realtime/event-listener.ts';
import { type ProductPhoto, toPhotoUrls } from './product-photos.ts';
import { localizeProduct, toProductDetails } from './product-views.ts';

async function loadCatalog({ db, config }: Dependencies) {
  const [productRows, photoRows] = await Promise.all([
    db.select().from(products).orderBy(desc(products.createdAt), desc(products.id)),
    db.select().from(productPhotos).orderBy(asc(productPhotos.position)),
  ]);
  const photosByProductId = new Map<string, ProductPhoto[]>(productRows.map(({ id }) => [id, []]));
  for (const photo of photoRows) {
    photosByProductId.get(photo.productId)?.push(toPhotoUrls(config, photo));
  }
  const allProducts = productRows.map((product) =>
    toProductDetails(config, product, photosByProductId.get(product.id) ?? []),
  );
  const activeProducts = allProducts.filter((product) => product.active);
  return {
    /** Newest first, inactive ones included. */
    allProducts,
    activeProductsById: new Map(activeProducts.map((product) => [product.id, product])),
    /** The active products in each language. */
    localizedProducts: mapLocales((locale) =>
      activeProducts.map((product) => localizeProduct(product, locale)),
    ),
    zones: countProductsByZone(activeProducts).map(({ zone }) => zone),
  };
}

/** An immutable snapshot: values derived from it can be memoized on its objects. */
type Catalog = Awaited<ReturnType<typeof loadCatalog>>;

// The cache holds the load's promise, not its result, so a load that an invalidation overtakes
// serves only the requests that were already waiting for it.
const getCache = memoizeByKey((eventListener: EventListener) => {
  const cache: { catalog?: Promise<Catalog> } = {};
  eventListener.on('event', ({ type }) => {
    if (type === 'product.updated') cache.catalog = undefined;
  });
  eventListener.on('reconnect', () => {
    cache.catalog = undefined;
  });
  return cache;
});

export function invalidateCatalog({ eventListener }: Dependencies): void {
  getCache(eventListener).catalog = undefined;
}

export function getCatalog(dependencies: Dependencies): Promise<Catalog> {
  const cache = getCache(dependencies.eventListener);
  cache.catalog ??= loadCatalog(dependencies).catch((error: unknown) => {
    invalidateCatalog(dependencies);
    throw error;
  });
  return cache.catalog;
}
