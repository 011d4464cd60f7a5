import { and, asc, eq, inArray, type Placeholder } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { type Team, teamInvitations, teamMembers, teams } from '../../db/schema/teams.ts';
import { createNotFoundError } from '../../errors.ts';

export function listMembers(db: Database, ...teamIds: (string | Placeholder)[]) {
  return db
    .select({
      teamId: teamMembers.teamId,
      userId: teamMembers.userId,
      name: users.name,
      email: users.email,
      splitPercent: teamMembers.splitPercent,
      joinedAt: teamMembers.joinedAt,
    })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(inArray(teamMembers.teamId, teamIds))
    .orderBy(asc(teamMembers.joinedAt), asc(teamMembers.userId));
}

export type Member = Awaited<ReturnType<typeof listMembers>>[number];
export type TeamWithMembers = Team & { members: Member[] };

/** Throws a 404 unless `userId` is a member of `team`. */
export function getMember(team: TeamWithMembers, userId: string): Member {
  const member = team.members.find((candidate) => candidate.userId === userId);
  if (!member) throw createNotFoundError('Team member');
  return member;
}

export function selectTeamOfMember(db: Database, userId: string | Placeholder) {
  const teamIdQuery = db
    .select({ teamId: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  return db.select().from(teams).where(eq(teams.id, teamIdQuery));
}

/** Throws a 404 when `userId` has no team. */
export async function getTeamOfMember(db: Database, userId: string): Promise<Team> {
  const [team] = await selectTeamOfMember(db, userId);
  if (!team) throw createNotFoundError('Team');
  return team;
}

export function matchPendingInvitations(teamId: string) {
  return and(eq(teamInvitations.teamId, teamId), eq(teamInvitations.state, 'invited'));
}

/** Names by user id, in alphabetical order; former members included. */
export async function findPartnerNames(db: Database, userIds: string[]) {
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(inArray(users.id, [...new Set(userIds)]))
    .orderBy(asc(users.name));
  return new Map(rows.map((row) => [row.id, row.name]));
}
