import type { Dependencies } from '../../dependencies.ts';
import type { ContactChannel } from '../../domain/lead.ts';
import { type AssignedLeadKey, lockAssignedLead } from './lock-lead.ts';
import { recordActivity } from './record-activity.ts';
import { saveLeadChanges } from './save-lead-changes.ts';

/** Logs a message or call. It moves `new` to `contacted` and completes a follow-up that is due. */
export async function recordContact(
  { db, clock }: Dependencies,
  key: AssignedLeadKey,
  channel: ContactChannel,
): Promise<void> {
  const now = clock.getTime();
  await db.transaction(async (tx) => {
    const lead = await lockAssignedLead(tx, key);
    await saveLeadChanges(tx, lead, {
      state: lead.state === 'new' ? 'contacted' : lead.state,
      contactedAt: lead.contactedAt ?? now,
      followUpAt: lead.followUpAt && lead.followUpAt > now ? lead.followUpAt : null,
    });
    const type = channel === 'call' ? 'called' : 'messaged';
    await recordActivity(tx, lead, { type, createdAt: now });
  });
}
