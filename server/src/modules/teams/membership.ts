import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Team, teamMembers } from '../../db/schema/teams.ts';
import { createBlockError } from './invitation-blocks.ts';

/** The primary key decides between concurrent attempts to create or join two teams. */
export async function insertMember(
  tx: Database,
  member: typeof teamMembers.$inferInsert,
): Promise<void> {
  const rows = await tx.insert(teamMembers).values(member).onConflictDoNothing().returning();
  if (rows.length === 0) throw createBlockError('already_in_team');
}

/** A joining member's percentage comes out of the owner's; a departing member's returns to it. */
export async function adjustOwnerPercent(
  tx: Database,
  team: Team,
  percentDelta: number,
): Promise<void> {
  await tx
    .update(teamMembers)
    .set({ splitPercent: sql`${teamMembers.splitPercent} + ${percentDelta}` })
    .where(eq(teamMembers.userId, team.ownerId));
}
