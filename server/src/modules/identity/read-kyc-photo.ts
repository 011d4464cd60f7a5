import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { readFile } from '../files/file-store.ts';
import { getKycSubmission } from './get-kyc-submission.ts';
import type { KycPhotoName } from './schemas.ts';

/** Returns the decrypted JPEG, after recording the access in the audit log. */
export async function readKycPhoto(
  dependencies: Dependencies,
  operator: Operator,
  { id, photoName }: { id: string; photoName: KycPhotoName },
): Promise<Buffer> {
  const { db, clock } = dependencies;
  const submission = await getKycSubmission(db, id);
  const fileId = photoName === 'idPhoto' ? submission.idPhotoKey : submission.selfieKey;
  if (!fileId) throw createNotFoundError('File');
  await recordAuditEntry(db, {
    operatorId: operator.id,
    action: 'kyc_submission.view_photo',
    entityId: id,
    details: { photoName },
    createdAt: clock.getTime(),
  });
  return (await readFile(dependencies, fileId, 'encrypted')).content;
}
