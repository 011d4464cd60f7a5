import { and, eq } from 'drizzle-orm';
import { productPhotos } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { deleteFiles } from '../files/file-store.ts';
import { commitProductChange, lockProduct } from './change-product.ts';
import { listPhotoRows, savePhotoPositions } from './product-photos.ts';

export async function deleteProductPhoto(
  dependencies: Dependencies,
  operator: Pick<Operator, 'id'>,
  productId: string,
  photoId: string,
): Promise<void> {
  await commitProductChange(
    dependencies,
    { operator, productId, action: 'product.delete_photo', details: { photoId } },
    async (tx, now) => {
      await lockProduct(tx, productId, now);
      const [photo] = await tx
        .delete(productPhotos)
        .where(and(eq(productPhotos.id, photoId), eq(productPhotos.productId, productId)))
        .returning();
      if (!photo) throw createNotFoundError('Photo');
      await deleteFiles(tx, [photo.cardFileId, photo.heroFileId]);
      const remainingIds = (await listPhotoRows(tx, productId)).map(({ id }) => id);
      await savePhotoPositions(tx, remainingIds);
    },
  );
}
