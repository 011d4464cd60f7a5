import { and, eq, exists, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { gettingStartedActions } from '../../db/schema/getting-started.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { sales } from '../../db/schema/sales.ts';
import { teamMembers } from '../../db/schema/teams.ts';
import {
  type GettingStartedAction,
  type GettingStartedStep,
  listGettingStartedSteps,
} from '../../domain/getting-started.ts';

const selectExists = (query: SQLWrapper) => exists(query).mapWith(Boolean);

export async function getGettingStarted(db: Database, partner: User) {
  const actionQuery = db
    .select({ action: gettingStartedActions.action })
    .from(gettingStartedActions)
    .where(eq(gettingStartedActions.userId, partner.id));
  const clabeQuery = db
    .select({ userId: payoutProfiles.userId })
    .from(payoutProfiles)
    .where(and(eq(payoutProfiles.userId, partner.id), isNotNull(payoutProfiles.clabe)));
  const teamQuery = db.select().from(teamMembers).where(eq(teamMembers.userId, partner.id));
  const saleQuery = db.select({ id: sales.id }).from(sales).where(eq(sales.sellerId, partner.id));

  const { actions, hasClabe, hasTeam, hasSale } = getOnlyRow(
    await db
      .select({
        actions: sql<GettingStartedAction[]>`array${actionQuery}`,
        hasClabe: selectExists(clabeQuery),
        hasTeam: selectExists(teamQuery),
        hasSale: selectExists(saleQuery),
      })
      .from(users)
      .where(eq(users.id, partner.id)),
  );
  const isCompleteByStep: Record<GettingStartedStep, boolean> = {
    verify_identity: partner.kycState === 'approved',
    add_clabe: hasClabe,
    hide_commission: actions.includes('hide_commission'),
    show_qr_card: actions.includes('show_qr_card'),
    share_page: actions.includes('share_page'),
    create_team: hasTeam,
    create_sale: hasSale,
  };
  return {
    isDismissed: actions.includes('dismiss'),
    steps: listGettingStartedSteps(partner.partnerType).map((name) => ({
      name,
      isComplete: isCompleteByStep[name],
    })),
  };
}
