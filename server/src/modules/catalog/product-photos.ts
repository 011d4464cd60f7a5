import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Database } from '../../db/connection.ts';
import { productPhotos } from '../../db/schema/catalog.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPublicFileUrl } from '../files/file-store.ts';

type PhotoRow = typeof productPhotos.$inferSelect;

export function toPhotoUrls(config: Config, photo: Omit<PhotoRow, 'productId' | 'position'>) {
  return {
    id: photo.id,
    cardUrl: buildPublicFileUrl(config, photo.cardFileId),
    heroUrl: buildPublicFileUrl(config, photo.heroFileId),
    placeholderHash: photo.placeholderHash,
  };
}
export type ProductPhoto = ReturnType<typeof toPhotoUrls>;

/** In display order. */
export function listPhotoRows(db: Database, productId: string): Promise<PhotoRow[]> {
  return db
    .select()
    .from(productPhotos)
    .where(eq(productPhotos.productId, productId))
    .orderBy(asc(productPhotos.position));
}

/** Numbers the photos from 0 in the order of `photoIds`. */
export async function savePhotoPositions(tx: Database, photoIds: string[]): Promise<void> {
  for (const [position, id] of photoIds.entries()) {
    await tx.update(productPhotos).set({ position }).where(eq(productPhotos.id, id));
  }
}

/** Keyed by product id. A product without photos has no entry. */
export async function findCoverPhotos(
  { db, config }: Pick<Dependencies, 'db' | 'config'>,
  productIds: string[],
): Promise<Map<string, ProductPhoto>> {
  if (productIds.length === 0) return new Map();
  const photos = await db
    .select()
    .from(productPhotos)
    .where(and(inArray(productPhotos.productId, productIds), eq(productPhotos.position, 0)));
  return new Map(photos.map((photo) => [photo.productId, toPhotoUrls(config, photo)]));
}
