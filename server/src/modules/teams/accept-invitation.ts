import { eq } from 'drizzle-orm';
import type { User } from '../../db/schema/accounts.ts';
import { teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTeam } from './get-team.ts';
import { createBlockError, findBlockReason } from './invitation-blocks.ts';
import { lockMembership } from './lock-membership.ts';
import { assertUnanswered, lockReceivedInvitation } from './lock-received-invitation.ts';
import { adjustOwnerPercent, insertMember } from './membership.ts';
import { recordTeamChange } from './record-team-change.ts';
import { selectTeamOfMember } from './team-queries.ts';

/** Idempotent while `invitee` stays in the team, so a lost response can be retried. */
export function acceptInvitation({ db, clock }: Dependencies, invitee: User, invitationId: string) {
  return db.transaction(async (tx) => {
    await lockMembership(tx, invitee.id);
    const { invitation, team } = await lockReceivedInvitation(tx, invitee, invitationId);
    const [currentTeam] = await selectTeamOfMember(tx, invitee.id);
    if (currentTeam?.id === team.id) return getTeam(tx, invitee.id);

    assertUnanswered(invitation);
    const hasTeam = currentTeam !== undefined;
    const blockReason = findBlockReason(invitation, team, { ...invitee, hasTeam });
    if (blockReason) throw createBlockError(blockReason);

    const now = clock.getTime();
    const { splitPercent } = invitation;
    await insertMember(tx, { teamId: team.id, userId: invitee.id, splitPercent, joinedAt: now });
    await adjustOwnerPercent(tx, team, -splitPercent);
    await tx
      .update(teamInvitations)
      .set({ state: 'accepted', closedAt: now })
      .where(eq(teamInvitations.id, invitationId));
    await recordTeamChange(tx, { type: 'member_joined', team, actorId: invitee.id, now });
    return getTeam(tx, invitee.id);
  });
}
