import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type KycSubmission, kycSubmissions } from '../../db/schema/identity.ts';

export async function findLatestKycSubmission(
  db: Database,
  userId: string,
): Promise<KycSubmission | undefined> {
  const [submission] = await db
    .select()
    .from(kycSubmissions)
    .where(eq(kycSubmissions.userId, userId))
    // A pending or approved submission is the latest, even when its time equals a rejected one's.
    .orderBy(eq(kycSubmissions.state, 'rejected'), desc(kycSubmissions.submittedAt))
    .limit(1);
  return submission;
}
