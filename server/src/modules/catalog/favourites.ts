import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { favourites } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getActiveProduct } from './get-product.ts';

/** Newest first. A deactivated product stays a favourite, so that it returns when reactivated. */
export async function listFavouriteProductIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ productId: favourites.productId })
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(desc(favourites.createdAt), favourites.productId);
  return rows.map(({ productId }) => productId);
}

export async function addFavourite(
  dependencies: Dependencies,
  userId: string,
  productId: string,
): Promise<void> {
  await getActiveProduct(dependencies, productId);
  await dependencies.db
    .insert(favourites)
    .values({ userId, productId, createdAt: dependencies.clock.getTime() })
    .onConflictDoNothing();
}

export async function removeFavourite(
  db: Database,
  userId: string,
  productId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.productId, productId)));
}
