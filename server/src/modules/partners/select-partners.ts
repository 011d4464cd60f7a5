import { eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { teamMembers, teams } from '../../db/schema/teams.ts';

export function selectPartners(db: Database) {
  return db
    .select({
      ...getTableColumns(users),
      teamId: teamMembers.teamId,
      teamName: teams.name,
      hasClabe: isNotNull(payoutProfiles.clabe).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(teamMembers, eq(teamMembers.userId, users.id))
    .leftJoin(teams, eq(teams.id, teamMembers.teamId))
    .leftJoin(payoutProfiles, eq(payoutProfiles.userId, users.id));
}
