import { eq } from 'drizzle-orm';
import { products } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { getCatalog } from './catalog-cache.ts';
import { listPhotoRows, toPhotoUrls } from './product-photos.ts';
import { type ProductDetails, toProductDetails } from './product-views.ts';

/** From the cache. An inactive product is not found. */
export async function getActiveProduct(
  dependencies: Dependencies,
  productId: string,
): Promise<ProductDetails> {
  const product = (await getCatalog(dependencies)).activeProductsById.get(productId);
  if (!product) throw createNotFoundError('Product');
  return product;
}

/** From the database, whether active or not. */
export async function getOperatorProduct(
  { db, config }: Dependencies,
  productId: string,
): Promise<ProductDetails> {
  const [product] = await db.select().from(products).where(eq(products.id, productId));
  if (!product) throw createNotFoundError('Product');
  const photos = (await listPhotoRows(db, productId)).map((photo) => toPhotoUrls(config, photo));
  return toProductDetails(config, product, photos);
}
