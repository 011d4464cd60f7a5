import type { Database } from '../../db/connection.ts';
import { type Lead, leadActivities } from '../../db/schema/leads.ts';
import { publishEvents } from '../../realtime/publish-events.ts';

type NewActivity = Omit<typeof leadActivities.$inferInsert, 'id' | 'leadId' | 'partnerId'>;

export async function publishLeadUpdate(tx: Database, lead: Lead): Promise<void> {
  await publishEvents(tx, [{ type: 'lead.updated', id: lead.id, userId: lead.assignedTo }]);
}

/** Adds a row to the current assignee's timeline and tells their devices. */
export async function recordActivity(
  tx: Database,
  lead: Lead,
  activity: NewActivity,
): Promise<void> {
  await tx
    .insert(leadActivities)
    .values({ ...activity, leadId: lead.id, partnerId: lead.assignedTo });
  const type = activity.type === 'assigned' ? 'lead.assigned' : 'lead.updated';
  await publishEvents(tx, [{ type, id: lead.id, userId: lead.assignedTo }]);
}
