import { and, count, eq, inArray, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import { teamMembers, teams } from '../../db/schema/teams.ts';
import { MIN_PAYOUT_MXN } from '../../domain/payout.ts';
import { getOwedAmount } from '../payouts/get-owed-amount.ts';

/** What prevents deleting an account; each value is 0 when it does not. */
export async function getDeletionBlockers(db: Database, userId: string) {
  const openSales = await db
    .select({ rowCount: count() })
    .from(commissionShares)
    .innerJoin(sales, eq(sales.id, commissionShares.saleId))
    .where(
      and(eq(commissionShares.userId, userId), inArray(sales.state, ['awaiting_payment', 'paid'])),
    );
  const members = await db
    .select({ rowCount: count() })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(and(eq(teams.ownerId, userId), ne(teamMembers.userId, userId)));
  const owedMxn = await getOwedAmount(db, userId);
  return {
    openSaleCount: getOnlyRow(openSales).rowCount,
    owedMxn: owedMxn >= MIN_PAYOUT_MXN ? owedMxn : 0,
    teamMemberCount: getOnlyRow(members).rowCount,
  };
}
