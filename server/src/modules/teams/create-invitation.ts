import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { type TeamInvitation, teamInvitations } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { mapLocales } from '../../domain/locale.ts';
import { MAX_TEAM_SIZE } from '../../domain/team.ts';
import { ApiError, createValidationError } from '../../errors.ts';
import { teamsText } from '../../i18n/teams.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { sendInvitationMailJob } from './jobs.ts';
import { lockOwnedTeam } from './lock-team.ts';
import { publishTeamUpdate } from './publish-team-update.ts';
import { getMember, matchPendingInvitations, type TeamWithMembers } from './team-queries.ts';

type Offer = Pick<TeamInvitation, 'email' | 'splitPercent'>;

async function assertValidOffer(tx: Database, team: TeamWithMembers, offer: Offer): Promise<void> {
  if (team.members.some((member) => member.email === offer.email)) {
    const message = 'belongs to a member of this team';
    throw createValidationError({ path: 'email', code: 'already_member', message });
  }
  const ownerPercent = getMember(team, team.ownerId).splitPercent;
  if (offer.splitPercent > ownerPercent) {
    const message = `must not exceed the owner's splitPercent of ${ownerPercent}`;
    throw createValidationError({ path: 'splitPercent', code: 'exceeds_owner_share', message });
  }
  const pendingCount = await tx.$count(teamInvitations, matchPendingInvitations(team.id));
  if (team.members.length + pendingCount >= MAX_TEAM_SIZE) {
    const message = `A team allows ${MAX_TEAM_SIZE} members, pending invitations included`;
    throw new ApiError(422, 'team_full', message);
  }
}

async function insertInvitation(tx: Database, teamId: string, offer: Offer, now: Date) {
  // A new offer gets a new id, so that a screen that shows a closed offer cannot accept it.
  await tx
    .delete(teamInvitations)
    .where(
      and(
        eq(teamInvitations.teamId, teamId),
        eq(teamInvitations.email, offer.email),
        ne(teamInvitations.state, 'invited'),
      ),
    );
  const [invitation] = await tx
    .insert(teamInvitations)
    .values({ ...offer, teamId, state: 'invited', createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!invitation) {
    const message = 'has a pending invitation to this team';
    throw createValidationError({ path: 'email', code: 'already_invited', message });
  }
  return invitation;
}

async function notifyInvitee(tx: Database, team: TeamWithMembers, invitation: TeamInvitation) {
  const [invitee] = await tx.select().from(users).where(eq(users.email, invitation.email));
  if (!invitee) return;
  const ownerName = getMember(team, team.ownerId).name;
  await createNotifications(tx, [
    {
      userId: invitee.id,
      kind: 'team',
      target: 'team',
      text: mapLocales((locale) => ({
        title: teamsText[locale].invitationTitle(ownerName, team.name),
        body: teamsText[locale].invitationOffer(invitation.splitPercent),
      })),
      createdAt: invitation.createdAt,
    },
  ]);
}

/** The result does not reveal whether `offer.email` has an account or another team. */
export function createInvitation({ db, clock }: Dependencies, ownerId: string, offer: Offer) {
  return db.transaction(async (tx) => {
    const team = await lockOwnedTeam(tx, ownerId);
    await assertValidOffer(tx, team, offer);
    const invitation = await insertInvitation(tx, team.id, offer, clock.getTime());
    await enqueueJobs(tx, sendInvitationMailJob, [{ invitationId: invitation.id }]);
    await notifyInvitee(tx, team, invitation);
    await publishTeamUpdate(tx, team.id, [ownerId]);
    return invitation;
  });
}
