import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Lead, leads } from '../../db/schema/leads.ts';
import { createNotFoundError } from '../../errors.ts';

export interface AssignedLeadKey {
  leadId: string;
  partnerId: string;
}

export async function lockLead(tx: Database, leadId: string): Promise<Lead | undefined> {
  // FOR UPDATE would deadlock with the key-share lock that inserting a linked sale takes.
  const [lead] = await tx.select().from(leads).where(eq(leads.id, leadId)).for('no key update');
  return lead;
}

/** Throws 404 unless the lead is assigned to `partnerId`. */
export async function lockAssignedLead(
  tx: Database,
  { leadId, partnerId }: AssignedLeadKey,
): Promise<Lead> {
  const lead = await lockLead(tx, leadId);
  if (lead?.assignedTo !== partnerId) throw createNotFoundError('Lead');
  return lead;
}
