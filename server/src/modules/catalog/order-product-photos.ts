import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError } from '../../errors.ts';
import { commitProductChange, lockProduct } from './change-product.ts';
import { listPhotoRows, savePhotoPositions } from './product-photos.ts';

/** The first of `photoIds` becomes the cover. */
export async function orderProductPhotos(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  productId: string,
  photoIds: string[],
): Promise<void> {
  await commitProductChange(
    dependencies,
    { operator, productId, action: 'product.order_photos' },
    async (tx, now) => {
      await lockProduct(tx, productId, now);
      const photos = await listPhotoRows(tx, productId);
      const isPermutation =
        photos.length === photoIds.length && photos.every(({ id }) => photoIds.includes(id));
      if (!isPermutation) {
        throw createValidationError({
          path: 'photoIds',
          code: 'invalid',
          message: `must list each of the product's ${photos.length} photos once`,
        });
      }
      await savePhotoPositions(tx, photoIds);
    },
  );
}
