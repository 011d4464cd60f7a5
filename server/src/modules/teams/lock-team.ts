import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { memoizeByKey } from '../../db/query-helpers.ts';
import type { Team } from '../../db/schema/teams.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { listMembers, selectTeamOfMember, type TeamWithMembers } from './team-queries.ts';

const getLockQueries = memoizeByKey((tx: Database) => {
  const selectTeam = () => selectTeamOfMember(tx, sql.placeholder('userId'));
  return {
    share: selectTeam().for('share').prepare('lock_team_shared'),
    // `for update` would also block the foreign key check of a payment, and deadlock with it.
    update: selectTeam().for('no key update').prepare('lock_team'),
    members: listMembers(tx, sql.placeholder('teamId')).prepare('list_team_members'),
  };
});

/**
 * Locks the row of the team of `userId`, which guards its members and invitations. Every change
 * takes `update`; a sale takes `share`, so the sales of one team do not wait for each other.
 */
export async function lockTeamOfMember(
  tx: Database,
  userId: string,
  lockStrength: 'share' | 'update',
): Promise<TeamWithMembers | undefined> {
  const queries = getLockQueries(tx);
  const [team] = await queries[lockStrength].execute({ userId });
  if (!team) return undefined;
  // A second statement sees the change that the first one waited for, which may have removed userId.
  const members = await queries.members.execute({ teamId: team.id });
  const isStillMember = members.some((member) => member.userId === userId);
  return isStillMember ? { ...team, members } : lockTeamOfMember(tx, userId, lockStrength);
}

export function assertTeamOwner(team: Team, userId: string): void {
  if (team.ownerId !== userId) {
    throw new ApiError(403, 'not_team_owner', 'Only the team owner may do this');
  }
}

/** Throws a 404 when `ownerId` has no team, and a 403 when another member owns it. */
export async function lockOwnedTeam(tx: Database, ownerId: string): Promise<TeamWithMembers> {
  const team = await lockTeamOfMember(tx, ownerId, 'update');
  if (!team) throw createNotFoundError('Team');
  assertTeamOwner(team, ownerId);
  return team;
}
