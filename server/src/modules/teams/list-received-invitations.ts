import { and, desc, eq, gt, or } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { type TeamInvitation, teamInvitations, teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/calendar.ts';
import { matchOlderThanCursor, type PageQuery, toPage } from '../../http/pagination.ts';
import { sortOwnerFirst } from './get-team.ts';
import { findBlockReason } from './invitation-blocks.ts';
import { listMembers, selectTeamOfMember, type TeamWithMembers } from './team-queries.ts';

/** A revoked invitation stays listed this long, so that whoever follows its mail learns the cause. */
const REVOKED_VISIBILITY_MS = 7 * DAY_MS;

/** The split after acceptance, or none when the offer is closed or the owner cannot cover it. */
function previewSplits(invitation: TeamInvitation, team: TeamWithMembers, invitee: User) {
  const [owner, ...teammates] = sortOwnerFirst(team.members, team);
  const { state, splitPercent } = invitation;
  if (state !== 'invited' || !owner || owner.splitPercent < splitPercent) return [];
  return [
    { ...owner, splitPercent: owner.splitPercent - splitPercent },
    ...teammates,
    { userId: invitee.id, name: invitee.name, splitPercent },
  ];
}

function selectInvitations(db: Database, email: string, page: PageQuery, now: Date) {
  const isRecentlyRevoked = and(
    eq(teamInvitations.state, 'revoked'),
    gt(teamInvitations.closedAt, addMilliseconds(now, -REVOKED_VISIBILITY_MS)),
  );
  return db
    .select({ invitation: teamInvitations, team: teams, ownerName: users.name })
    .from(teamInvitations)
    .innerJoin(teams, eq(teams.id, teamInvitations.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(
      and(
        eq(teamInvitations.email, email),
        or(eq(teamInvitations.state, 'invited'), isRecentlyRevoked),
        matchOlderThanCursor(teamInvitations.createdAt, teamInvitations.id, page.cursor),
      ),
    )
    .orderBy(desc(teamInvitations.createdAt), desc(teamInvitations.id))
    .limit(page.limit + 1);
}

export function listReceivedInvitations(
  { db, clock }: Dependencies,
  invitee: User,
  page: PageQuery,
) {
  // One snapshot: each team's ownerId must be among the members that are read after it.
  return readSnapshot(db, async (tx) => {
    const rows = await selectInvitations(tx, invitee.email, page, clock.getTime());
    const members = await listMembers(tx, ...rows.map((row) => row.team.id));
    const hasTeam = (await selectTeamOfMember(tx, invitee.id)).length > 0;
    const invitations = rows.map(({ invitation, ownerName, ...row }) => {
      const team = {
        ...row.team,
        members: members.filter(({ teamId }) => teamId === row.team.id),
      };
      return {
        ...invitation,
        teamName: team.name,
        ownerName,
        blockReason: findBlockReason(invitation, team, { ...invitee, hasTeam }),
        resultingSplits: previewSplits(invitation, team, invitee),
      };
    });
    return toPage(invitations, page.limit, ({ createdAt, id }) => [createdAt, id]);
  });
}
