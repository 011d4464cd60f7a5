import type { Dependencies } from '../../dependencies.ts';
import { type AssignedLeadKey, lockAssignedLead } from './lock-lead.ts';
import { recordActivity } from './record-activity.ts';

export async function addNote(
  { db, clock }: Dependencies,
  key: AssignedLeadKey,
  text: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const lead = await lockAssignedLead(tx, key);
    await recordActivity(tx, lead, { type: 'note', text, createdAt: clock.getTime() });
  });
}
