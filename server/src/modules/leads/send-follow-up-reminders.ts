import { and, isNull, lte } from 'drizzle-orm';
import { leads } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildLeadNotification } from './lead-notification.ts';

/** The conditional update claims each reminder, so concurrent sweeps send it once. */
export async function sendFollowUpReminders({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  await db.transaction(async (tx) => {
    const dueLeads = await tx
      .update(leads)
      .set({ remindedAt: now })
      .where(and(lte(leads.followUpAt, now), isNull(leads.remindedAt)))
      .returning();
    await createNotifications(
      tx,
      dueLeads.map((lead) => buildLeadNotification('lead_follow_up_due', lead, now)),
    );
    await publishEvents(
      tx,
      dueLeads.map((lead) => ({ type: 'lead.updated', id: lead.id, userId: lead.assignedTo })),
    );
  });
}
