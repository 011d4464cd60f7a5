import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import { teamMembers, teams } from '../../db/schema/teams.ts';
import type { SaleScope } from './schemas.ts';

interface ScopeFilter {
  condition: SQL | undefined;
  /** Set when the reader may search only part of `sales.searchText`. */
  searchText?: SQL;
}

/** `team` gives the owner every sale of the team, and a member those in which they have a share. */
export async function buildScopeFilter(
  db: Database,
  readerId: string,
  scope: SaleScope,
): Promise<ScopeFilter> {
  const isOwnSale = eq(sales.sellerId, readerId);
  if (scope === 'own') return { condition: isOwnSale };

  const [team] = await db
    .select({ id: teams.id, ownerId: teams.ownerId })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(eq(teamMembers.userId, readerId));
  if (!team) return { condition: sql`false` };

  const isTeamSale = eq(sales.teamId, team.id);
  if (team.ownerId === readerId) return { condition: isTeamSale };

  const ownShare = db
    .select({ id: commissionShares.id })
    .from(commissionShares)
    .where(and(eq(commissionShares.saleId, sales.id), eq(commissionShares.userId, readerId)));
  return {
    // `exists` would become a join over all of the member's shares. A scalar subquery is evaluated
    // per sale in the list's order, and stops when the page is full.
    condition: and(isTeamSale, isNotNull(ownShare)),
    searchText: sql`(case when ${isOwnSale} then ${sales.searchText} else lower(${sales.code}) end)`,
  };
}
