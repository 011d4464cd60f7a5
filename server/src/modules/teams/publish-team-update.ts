import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { teamInvitations } from '../../db/schema/teams.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { matchPendingInvitations } from './team-queries.ts';

/** Reaches `userIds` and the pending invitees, whose preview of the split depends on the team. */
export async function publishTeamUpdate(
  tx: Database,
  teamId: string,
  userIds: string[],
): Promise<void> {
  const invitees = await tx
    .select({ id: users.id })
    .from(teamInvitations)
    .innerJoin(users, eq(users.email, teamInvitations.email))
    .where(matchPendingInvitations(teamId));
  const recipientIds = new Set([...userIds, ...invitees.map((invitee) => invitee.id)]);
  await publishEvents(
    tx,
    [...recipientIds].map((userId) => ({ type: 'team.updated', id: teamId, userId })),
  );
}
