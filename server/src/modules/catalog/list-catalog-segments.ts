import { createHash } from 'node:crypto';
import { memoizeByKey } from '../../db/query-helpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getCatalog } from './catalog-cache.ts';
import type { LocalizedProduct } from './schemas.ts';
import { serializeProducts } from './serialize-products.ts';

// A product's segment is the first digit of its random id. An edit therefore changes one segment,
// and each is small enough for one value of the phone's storage.
const SEGMENT_PREFIXES = [...'0123456789abcdef'];

const getSegments = memoizeByKey((allProducts: LocalizedProduct[]) =>
  SEGMENT_PREFIXES.map((prefix) => {
    const products = allProducts.filter((product) => product.id.startsWith(prefix));
    const hash = createHash('sha256').update(serializeProducts(products)).digest('base64url');
    return { version: `${prefix}${hash.slice(0, 15)}`, products };
  }),
);

export interface CatalogSegment {
  /** A hash of the content. */
  version: string;
  products: LocalizedProduct[] | null;
}

/** The whole active catalog, without the products of the segments in `knownVersions`. */
export async function listCatalogSegments(
  dependencies: Dependencies,
  locale: Locale,
  knownVersions: string[] = [],
): Promise<CatalogSegment[]> {
  const { localizedProducts } = await getCatalog(dependencies);
  return getSegments(localizedProducts[locale]).map(({ version, products }) => ({
    version,
    products: knownVersions.includes(version) ? null : products,
  }));
}
