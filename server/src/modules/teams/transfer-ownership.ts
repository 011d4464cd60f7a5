import { eq } from 'drizzle-orm';
import { teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTeam } from './get-team.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { recordTeamChange } from './record-team-change.ts';
import { revokePendingInvitations } from './revoke-invitations.ts';
import { getMember } from './team-queries.ts';

/** The former owner stays as a member, and no percentage changes. */
export function transferOwnership(
  { db, clock }: Dependencies,
  { ownerId, newOwnerId }: { ownerId: string; newOwnerId: string },
) {
  return db.transaction(async (tx) => {
    const team = await lockOwnedTeam(tx, ownerId);
    const newOwner = getMember(team, newOwnerId);
    if (newOwner.userId !== ownerId) {
      const now = clock.getTime();
      await tx.update(teams).set({ ownerId: newOwnerId }).where(eq(teams.id, team.id));
      await recordTeamChange(tx, {
        type: 'ownership_transferred',
        team,
        actorId: ownerId,
        subjectId: newOwnerId,
        now,
      });
      // An accepted offer would come out of the percentage of a new owner who never made it.
      await revokePendingInvitations(tx, team.id, now);
    }
    return getTeam(tx, ownerId);
  });
}
