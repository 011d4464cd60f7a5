import { asc } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type Team, teamInvitations } from '../../db/schema/teams.ts';
import {
  getTeamOfMember,
  listMembers,
  matchPendingInvitations,
  type Member,
} from './team-queries.ts';

export function sortOwnerFirst(members: Member[], team: Team): Member[] {
  const getRank = (member: Member) => (member.userId === team.ownerId ? 0 : 1);
  return [...members].sort((left, right) => getRank(left) - getRank(right));
}

function listPendingInvitations(db: Database, teamId: string) {
  return db
    .select()
    .from(teamInvitations)
    .where(matchPendingInvitations(teamId))
    .orderBy(asc(teamInvitations.createdAt), asc(teamInvitations.email));
}

/** The team of `userId`. Only its owner sees the pending invitations. */
export async function getTeam(db: Database, userId: string) {
  const team = await getTeamOfMember(db, userId);
  const members = sortOwnerFirst(await listMembers(db, team.id), team);
  return {
    ...team,
    members: members.map((member) => ({ ...member, state: 'active' as const })),
    invitations: team.ownerId === userId ? await listPendingInvitations(db, team.id) : [],
  };
}
