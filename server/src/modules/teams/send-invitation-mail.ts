import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../db/schema/accounts.ts';
import { teamInvitations, teams } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import { calculatePercentage } from '../../domain/commission.ts';
import { formatMoney } from '../../domain/money.ts';
import { EXAMPLE_COMMISSION_MXN } from '../../domain/team.ts';
import { teamsText } from '../../i18n/teams.ts';
import { renderMessageMail } from '../../rendering/render-mail.ts';

const invitees = alias(users, 'invitees');

/** Writes in the invitee's language, or in the owner's when the invitee has no account. */
export async function sendInvitationMail(
  { db, mailer }: Dependencies,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const [row] = await db
    .select({
      invitation: teamInvitations,
      teamName: teams.name,
      owner: users,
      inviteeLocale: invitees.locale,
    })
    .from(teamInvitations)
    .innerJoin(teams, eq(teams.id, teamInvitations.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .leftJoin(invitees, eq(invitees.email, teamInvitations.email))
    .where(and(eq(teamInvitations.id, invitationId), eq(teamInvitations.state, 'invited')));
  if (!row) return;

  const { email, splitPercent } = row.invitation;
  const locale = row.inviteeLocale ?? row.owner.locale;
  const text = teamsText[locale];
  const exampleShareMxn = calculatePercentage(EXAMPLE_COMMISSION_MXN, splitPercent);
  await mailer.send(
    renderMessageMail({
      to: email,
      locale,
      title: text.invitationTitle(row.owner.name, row.teamName),
      paragraphs: [
        text.invitationOffer(splitPercent),
        text.invitationPooling(formatMoney(EXAMPLE_COMMISSION_MXN), formatMoney(exampleShareMxn)),
        text.invitationInstructions(email),
      ],
      footer: text.invitationWarning,
    }),
  );
}
