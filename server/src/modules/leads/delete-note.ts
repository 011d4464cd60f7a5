import { and, eq } from 'drizzle-orm';
import { leadActivities } from '../../db/schema/leads.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { matchOwnActivities } from './get-lead.ts';
import { type AssignedLeadKey, lockAssignedLead } from './lock-lead.ts';
import { publishLeadUpdate } from './record-activity.ts';

export async function deleteNote(
  { db }: Dependencies,
  key: AssignedLeadKey,
  noteId: number,
): Promise<void> {
  await db.transaction(async (tx) => {
    const lead = await lockAssignedLead(tx, key);
    const { rowCount } = await tx
      .delete(leadActivities)
      .where(
        and(
          matchOwnActivities(key),
          eq(leadActivities.id, noteId),
          eq(leadActivities.type, 'note'),
        ),
      );
    if (rowCount === 0) throw createNotFoundError('Note');
    await publishLeadUpdate(tx, lead);
  });
}
