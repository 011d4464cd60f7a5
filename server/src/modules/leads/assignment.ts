import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import type { Lead } from '../../db/schema/leads.ts';
import { createValidationError } from '../../errors.ts';
import { isActivePartner } from '../accounts/active-partner.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildLeadNotification } from './lead-notification.ts';
import { recordActivity } from './record-activity.ts';

export async function assertAssignable(tx: Database, partnerId: string): Promise<void> {
  if ((await tx.$count(users, and(eq(users.id, partnerId), isActivePartner))) > 0) return;
  throw createValidationError({
    path: 'assignedTo',
    code: 'partner_unavailable',
    message: 'must be a partner that is neither suspended nor deleted',
  });
}

/** Starts the assignee's timeline and notifies them. */
export async function announceAssignment(tx: Database, lead: Lead): Promise<void> {
  await recordActivity(tx, lead, { type: 'assigned', createdAt: lead.assignedAt });
  await createNotifications(tx, [buildLeadNotification('lead_assigned', lead, lead.assignedAt)]);
}
