import { eq } from 'drizzle-orm';
import type { User } from '../../db/schema/accounts.ts';
import { teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { mapLocales } from '../../domain/locale.ts';
import { teamsText } from '../../i18n/teams.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { assertUnanswered, lockReceivedInvitation } from './lock-received-invitation.ts';
import { publishTeamUpdate } from './publish-team-update.ts';

/** Idempotent. Declining a revoked invitation only removes it from the invitee's list. */
export function declineInvitation(
  { db, clock }: Dependencies,
  invitee: User,
  invitationId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const { invitation, team } = await lockReceivedInvitation(tx, invitee, invitationId);
    if (invitation.state === 'declined') return;
    assertUnanswered(invitation);
    const now = clock.getTime();
    await tx
      .update(teamInvitations)
      .set({ state: 'declined', closedAt: now })
      .where(eq(teamInvitations.id, invitationId));
    if (invitation.state === 'revoked') return;

    await publishTeamUpdate(tx, team.id, [team.ownerId, invitee.id]);
    await createNotifications(tx, [
      {
        userId: team.ownerId,
        kind: 'team',
        target: 'team',
        text: mapLocales((locale) => ({
          title: teamsText[locale].declinedTitle(invitation.email),
          body: teamsText[locale].declinedBody(team.name),
        })),
        createdAt: now,
      },
    ]);
  });
}
