import { addFavourite } from '../../src/modules/catalog/favourites.ts';
import { markAllNotificationsRead } from '../../src/modules/notifications/inbox.ts';
import { acceptInvitation } from '../../src/modules/teams/accept-invitation.ts';
import { createInvitation } from '../../src/modules/teams/create-invitation.ts';
import { createTeam } from '../../src/modules/teams/create-team.ts';
import { type DemoContext, getProductId, MINUTES_PER_DAY } from './demo-context.ts';
import { PARTNER_PROFILES } from './partner-profiles.ts';
import { PARTNER_KEYS, submitIdentity } from './seed-partners.ts';

const UNREAD_PERIOD_MINUTES = 180;

export function scheduleTeam({ dependencies, timeline, partners }: DemoContext): void {
  const { teamOwner, teamMember, invitee } = partners;
  timeline.schedule(timeline.getTimeBeforeEnd(50 * MINUTES_PER_DAY), async () => {
    await createTeam(dependencies, teamOwner, 'Ventas Hotel Coral');
    const offer = { email: teamMember.email, splitPercent: 30 };
    const invitation = await createInvitation(dependencies, teamOwner.id, offer);
    await acceptInvitation(dependencies, teamMember, invitation.id);
  });
  timeline.schedule(timeline.getTimeBeforeEnd(150), () =>
    createInvitation(dependencies, teamOwner.id, { email: invitee.email, splitPercent: 15 }),
  );
}

/** Favourites, the identities that are not approved, and reading all but the latest notifications. */
export function schedulePartnerActivity(context: DemoContext): void {
  const { dependencies, timeline, partners, operators } = context;
  for (const key of PARTNER_KEYS) {
    const partner = partners[key];
    const { favourites = [], identity } = PARTNER_PROFILES[key];
    for (const [index, product] of favourites.entries()) {
      timeline.schedule(timeline.getTimeBeforeEnd((30 - index) * MINUTES_PER_DAY), () =>
        addFavourite(dependencies, partner.id, getProductId(context, product)),
      );
    }
    if (identity && partner.kycState === 'none') {
      timeline.schedule(timeline.getTimeBeforeEnd(95), () =>
        submitIdentity(dependencies, operators.admin, partner, identity),
      );
    }
    timeline.schedule(timeline.getTimeBeforeEnd(UNREAD_PERIOD_MINUTES), () =>
      markAllNotificationsRead(dependencies, partner.id),
    );
  }
}
