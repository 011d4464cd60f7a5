import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { teamMembers } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createConflictError, createNotFoundError } from '../../errors.ts';
import { dissolveLockedTeam } from './dissolve-team.ts';
import { assertTeamOwner, lockTeamOfMember } from './lock-team.ts';
import { adjustOwnerPercent } from './membership.ts';
import { recordTeamChange } from './record-team-change.ts';
import { getMember, type TeamWithMembers } from './team-queries.ts';

interface Removal {
  actorId: string;
  memberId: string;
}

export async function removeFromLockedTeam(
  tx: Database,
  team: TeamWithMembers,
  { actorId, memberId, now }: Removal & { now: Date },
): Promise<void> {
  const member = getMember(team, memberId);
  const isLeaving = memberId === actorId;
  if (!isLeaving) assertTeamOwner(team, actorId);

  if (memberId === team.ownerId) {
    if (team.members.length > 1) {
      const message = 'An owner with members must transfer ownership or dissolve the team';
      throw createConflictError('owner_has_members', message);
    }
    return dissolveLockedTeam(tx, team, now);
  }
  await tx.delete(teamMembers).where(eq(teamMembers.userId, memberId));
  await adjustOwnerPercent(tx, team, member.splitPercent);
  const type = isLeaving ? 'member_left' : 'member_removed';
  await recordTeamChange(tx, { type, team, actorId, subjectId: memberId, now });
}

/** The actor leaves when `memberId` is their own id. An owner who is alone dissolves the team. */
export function removeMember({ db, clock }: Dependencies, removal: Removal): Promise<void> {
  return db.transaction(async (tx) => {
    const team = await lockTeamOfMember(tx, removal.actorId, 'update');
    if (!team) throw createNotFoundError('Team');
    await removeFromLockedTeam(tx, team, { ...removal, now: clock.getTime() });
  });
}
