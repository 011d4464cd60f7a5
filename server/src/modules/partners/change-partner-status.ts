import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { lockPartner } from '../accounts/lock-partner.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { getPartner } from './get-partner.ts';

/**
 * A suspended partner cannot create sales, but still signs in and is paid what they earned.
 * Repeating an action changes nothing.
 */
export async function changePartnerStatus(
  { db, clock }: Dependencies,
  operator: Operator,
  partnerId: string,
  action: 'suspend' | 'restore',
) {
  const now = clock.getTime();
  const shouldSuspend = action === 'suspend';
  await db.transaction(async (tx) => {
    const partner = await lockPartner(tx, partnerId);
    const isSuspended = partner.suspendedAt !== null;
    if (isSuspended === shouldSuspend) return;

    await tx
      .update(users)
      .set({ suspendedAt: shouldSuspend ? now : null })
      .where(eq(users.id, partnerId));
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: `partner.${action}`,
      entityId: partnerId,
      createdAt: now,
    });
    await publishEvents(tx, [{ type: 'account.updated', id: partnerId, userId: partnerId }]);
  });
  return getPartner(db, partnerId);
}
