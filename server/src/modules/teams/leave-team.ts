import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockMembership } from './lock-membership.ts';
import { lockTeamOfMember } from './lock-team.ts';
import { removeFromLockedTeam } from './remove-member.ts';

/**
 * Removes `userId` from their team and erases the invitations to their address, so call it before
 * erasing that address. Afterwards no teammate's sale can give them a new share.
 */
export async function leaveTeamForDeletion(
  tx: Database,
  { clock }: Dependencies,
  userId: string,
): Promise<void> {
  await lockMembership(tx, userId);
  const team = await lockTeamOfMember(tx, userId, 'update');
  if (team) {
    const now = clock.getTime();
    await removeFromLockedTeam(tx, team, { actorId: userId, memberId: userId, now });
  }
  const emailQuery = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await tx.delete(teamInvitations).where(eq(teamInvitations.email, emailQuery));
}
