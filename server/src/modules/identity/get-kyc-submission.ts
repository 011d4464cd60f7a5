import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { kycSubmissions } from '../../db/schema/identity.ts';
import { createNotFoundError } from '../../errors.ts';
import { selectKycSubmissions } from './select-kyc-submissions.ts';

export async function getKycSubmission(db: Database, submissionId: string) {
  const [submission] = await selectKycSubmissions(db).where(eq(kycSubmissions.id, submissionId));
  if (!submission) throw createNotFoundError('KycSubmission');
  return submission;
}
