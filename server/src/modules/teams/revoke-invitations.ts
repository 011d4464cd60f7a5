import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { publishTeamUpdate } from './publish-team-update.ts';
import { matchPendingInvitations } from './team-queries.ts';

export async function revokePendingInvitations(
  tx: Database,
  teamId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(teamInvitations)
    .set({ state: 'revoked', closedAt: now })
    .where(matchPendingInvitations(teamId));
}

export function revokeInvitation(
  { db, clock }: Dependencies,
  ownerId: string,
  invitationId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const team = await lockOwnedTeam(tx, ownerId);
    // Published first, while the invitee still counts as pending.
    await publishTeamUpdate(tx, team.id, [ownerId]);
    const revokedRows = await tx
      .update(teamInvitations)
      .set({ state: 'revoked', closedAt: clock.getTime() })
      .where(and(matchPendingInvitations(team.id), eq(teamInvitations.id, invitationId)))
      .returning({ id: teamInvitations.id });
    if (revokedRows.length === 0) throw createNotFoundError('Pending invitation');
  });
}
