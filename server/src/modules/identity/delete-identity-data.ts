import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';
import { deleteFiles } from '../files/file-store.ts';

/** Deletes every submission of a partner with its photos, which also frees their CURP. */
export async function deleteIdentityData(tx: Database, userId: string): Promise<void> {
  const submissions = await tx
    .delete(kycSubmissions)
    .where(eq(kycSubmissions.userId, userId))
    .returning();
  const fileIds = submissions.flatMap(({ idPhotoKey, selfieKey }) => [idPhotoKey, selfieKey]);
  await deleteFiles(
    tx,
    fileIds.filter((fileId) => fileId !== null),
  );
}
