import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { type Lead, leads } from '../../db/schema/leads.ts';

/** Writes `changes` to a lead that `tx` has locked, and returns the new row. */
export async function saveLeadChanges(
  tx: Database,
  lead: Lead,
  changes: Partial<Lead>,
): Promise<Lead> {
  return getOnlyRow(await tx.update(leads).set(changes).where(eq(leads.id, lead.id)).returning());
}
