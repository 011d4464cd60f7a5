import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import type { User } from '../../db/schema/accounts.ts';
import { type TeamInvitation, teamInvitations, teams } from '../../db/schema/teams.ts';
import { createConflictError, createNotFoundError } from '../../errors.ts';
import { listMembers, type TeamWithMembers } from './team-queries.ts';

/** Locks the inviting team, then reads the invitation. One to another address is a 404. */
export async function lockReceivedInvitation(
  tx: Database,
  invitee: User,
  invitationId: string,
): Promise<{ invitation: TeamInvitation; team: TeamWithMembers }> {
  const isReceivedInvitation = and(
    eq(teamInvitations.id, invitationId),
    eq(teamInvitations.email, invitee.email),
  );
  const teamIdQuery = tx
    .select({ teamId: teamInvitations.teamId })
    .from(teamInvitations)
    .where(isReceivedInvitation);
  const [team] = await tx
    .select()
    .from(teams)
    .where(eq(teams.id, teamIdQuery))
    .for('no key update');
  const [invitation] = await tx.select().from(teamInvitations).where(isReceivedInvitation);
  if (!team || !invitation) throw createNotFoundError('Invitation');
  return { invitation, team: { ...team, members: await listMembers(tx, team.id) } };
}

export function assertUnanswered({ state }: TeamInvitation): void {
  if (state === 'accepted' || state === 'declined') {
    throw createConflictError('invitation_answered', `The invitation's state is ${state}`);
  }
}
