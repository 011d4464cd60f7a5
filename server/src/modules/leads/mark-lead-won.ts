import type { Database } from '../../db/connection.ts';
import { lockLead } from './lock-lead.ts';
import { publishLeadUpdate, recordActivity } from './record-activity.ts';
import { saveLeadChanges } from './save-lead-changes.ts';

/** A step of the transaction that marks a linked sale paid. Applies to a lost lead too. */
export async function markLeadWon(
  tx: Database,
  { leadId, saleId, now }: { leadId: string; saleId: string; now: Date },
): Promise<void> {
  const lead = await lockLead(tx, leadId);
  if (!lead) throw new Error(`Lead ${leadId} of sale ${saleId} does not exist`);
  if (lead.state === 'won') return publishLeadUpdate(tx, lead);

  await saveLeadChanges(tx, lead, {
    state: 'won',
    closedAt: now,
    lostReason: null,
    followUpAt: null,
  });
  await recordActivity(tx, lead, { type: 'won', saleId, createdAt: now });
}
