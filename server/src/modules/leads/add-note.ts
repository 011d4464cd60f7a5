import { desc } from 'drizzle-orm';
import { leadActivities } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { matchOwnActivities } from './get-lead.ts';
import { type AssignedLeadKey, lockAssignedLead } from './lock-lead.ts';
import { recordActivity } from './record-activity.ts';

export async function addNote(
  { db, clock }: Dependencies,
  key: AssignedLeadKey,
  text: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const lead = await lockAssignedLead(tx, key);
    const [latestActivity] = await tx
      .select()
      .from(leadActivities)
      .where(matchOwnActivities(key))
      .orderBy(desc(leadActivities.id))
      .limit(1);
    // The partner saves again when the first response is lost.
    if (latestActivity?.type === 'note' && latestActivity.text === text) return;
    await recordActivity(tx, lead, { type: 'note', text, createdAt: clock.getTime() });
  });
}
