import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { acquireLock } from '../../db/query-helpers.ts';
import { users } from '../../db/schema/accounts.ts';
import { leads } from '../../db/schema/leads.ts';
import { createConflictError } from '../../errors.ts';
import { isOpen } from './lead-filters.ts';

/** Throws 409 if an open lead has `phone`; with `partnerId`, only that partner's leads count. */
export async function assertNoDuplicate(
  tx: Database,
  { phone, partnerId }: { phone: string; partnerId?: string },
): Promise<void> {
  // Without the lock, two concurrent requests would each find no duplicate.
  await acquireLock(tx, `lead_phone:${phone}`);
  const [duplicate] = await tx
    .select({
      leadId: leads.id,
      name: leads.name,
      assignedTo: leads.assignedTo,
      assigneeName: users.name,
    })
    .from(leads)
    .innerJoin(users, eq(users.id, leads.assignedTo))
    .where(
      and(eq(leads.phone, phone), isOpen, partnerId ? eq(leads.assignedTo, partnerId) : undefined),
    )
    .limit(1);
  if (!duplicate) return;
  throw createConflictError(
    'duplicate_lead',
    `Open lead ${duplicate.leadId} has the same phone; set allowDuplicate to continue`,
    duplicate,
  );
}
