import { and, eq } from 'drizzle-orm';
import { products } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Localized } from '../../domain/locale.ts';
import { createNotFoundError } from '../../errors.ts';

/** The app's catalog is in the partner's language, while a message to a lead is in the lead's. */
export async function getProductName({ db }: Dependencies, productId: string): Promise<Localized> {
  const [product] = await db
    .select({ name: products.name })
    .from(products)
    .where(and(eq(products.id, productId), eq(products.active, true)));
  if (!product) throw createNotFoundError('Product');
  return product.name;
}
