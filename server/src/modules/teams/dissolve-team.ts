import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { teamMembers, teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { recordTeamChange } from './record-team-change.ts';
import { revokePendingInvitations } from './revoke-invitations.ts';
import type { TeamWithMembers } from './team-queries.ts';

export async function dissolveLockedTeam(
  tx: Database,
  team: TeamWithMembers,
  now: Date,
): Promise<void> {
  await tx.delete(teamMembers).where(eq(teamMembers.teamId, team.id));
  await tx.update(teams).set({ dissolvedAt: now }).where(eq(teams.id, team.id));
  await recordTeamChange(tx, { type: 'dissolved', team, actorId: team.ownerId, now });
  await revokePendingInvitations(tx, team.id, now);
}

/** Every member sells alone from now on and keeps the shares already created. */
export function dissolveTeam({ db, clock }: Dependencies, ownerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await dissolveLockedTeam(tx, await lockOwnedTeam(tx, ownerId), clock.getTime());
  });
}
