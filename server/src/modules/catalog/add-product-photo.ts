import { getOnlyRow } from '../../db/query-helpers.ts';
import { productPhotos } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError } from '../../errors.ts';
import { saveFile } from '../files/file-store.ts';
import { commitProductChange, lockProduct } from './change-product.ts';
import { MAX_PHOTO_COUNT } from './operator-schemas.ts';
import { listPhotoRows, type ProductPhoto, toPhotoUrls } from './product-photos.ts';
import { resizePhoto } from './resize-photo.ts';

/** Appends the image `content` to the product's photos. */
export async function addProductPhoto(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  productId: string,
  content: Buffer,
): Promise<ProductPhoto> {
  const { config } = dependencies;
  const { hero, card, placeholderHash } = await resizePhoto(content);
  return commitProductChange(
    dependencies,
    { operator, productId, action: 'product.add_photo' },
    async (tx, now) => {
      await lockProduct(tx, productId, now);
      const photoCount = (await listPhotoRows(tx, productId)).length;
      if (photoCount >= MAX_PHOTO_COUNT) {
        throw createValidationError({
          path: 'photo',
          code: 'too_many_photos',
          message: `a product has at most ${MAX_PHOTO_COUNT} photos`,
        });
      }
      const file = { protection: 'public', contentType: 'image/jpeg', createdAt: now } as const;
      const rows = await tx
        .insert(productPhotos)
        .values({
          productId,
          position: photoCount,
          cardFileId: await saveFile(tx, config, { ...file, content: card }),
          heroFileId: await saveFile(tx, config, { ...file, content: hero }),
          placeholderHash,
        })
        .returning();
      return toPhotoUrls(config, getOnlyRow(rows));
    },
  );
}
