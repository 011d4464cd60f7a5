import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import type { User } from '../../db/schema/accounts.ts';
import { teamMembers, teams } from '../../db/schema/teams.ts';

/** The partner, with the team percentages from which the app previews their share of a sale. */
export async function getMe(db: Database, partner: User) {
  const members = await db
    .select({ userId: teamMembers.userId, splitPercent: teamMembers.splitPercent, team: teams })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(
      eq(
        teams.id,
        db
          .select({ teamId: teamMembers.teamId })
          .from(teamMembers)
          .where(eq(teamMembers.userId, partner.id)),
      ),
    );
  const team = members[0]?.team;
  return {
    ...partner,
    isSuspended: partner.suspendedAt !== null,
    teamId: team?.id ?? null,
    teamName: team?.name ?? null,
    isTeamOwner: team?.ownerId === partner.id,
    teammatePercents: members
      .filter((member) => member.userId !== partner.id)
      .map((member) => member.splitPercent),
  };
}
