import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import type { KycSubmission } from '../../db/schema/identity.ts';
import { publishEvents } from '../../realtime/publish-events.ts';

/** Copies the state of a partner's latest submission to their account, and announces it. */
export async function setKycState(tx: Database, submission: KycSubmission): Promise<void> {
  const { id, userId, state, rejectReason } = submission;
  await tx
    .update(users)
    .set({ kycState: state, kycRejectReason: rejectReason })
    .where(eq(users.id, userId));
  await publishEvents(tx, [{ type: 'kyc.updated', id, userId }]);
}
