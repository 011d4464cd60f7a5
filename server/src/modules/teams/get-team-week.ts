import { and, count, eq, gte, inArray, sum } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDays, getWeekStart, toCancunDate, toInstant } from '../../domain/calendar.ts';
import { assertTeamOwner } from './lock-team.ts';
import { findPartnerNames, getTeamOfMember, listMembers } from './team-queries.ts';

/**
 * The team's sales that were created since `periodStart` and are paid or checked in. Each member has what
 * they sold and their share of all of it. A former member appears while they have a share.
 */
async function sumTeamWeek(db: Database, ownerId: string, periodStart: string) {
  const team = await getTeamOfMember(db, ownerId);
  assertTeamOwner(team, ownerId);
  const isCountedSale = and(
    eq(sales.teamId, team.id),
    gte(sales.createdAt, toInstant(periodStart)),
    inArray(sales.state, ['paid', 'checked_in']),
  );

  const sellerTotals = await db
    .select({
      userId: sales.sellerId,
      saleCount: count(),
      commissionMxn: sum(sales.commissionMxn).mapWith(Number),
    })
    .from(sales)
    .where(isCountedSale)
    .groupBy(sales.sellerId);
  const shareTotals = await db
    .select({
      userId: commissionShares.userId,
      shareMxn: sum(commissionShares.amountMxn).mapWith(Number),
    })
    .from(sales)
    .innerJoin(commissionShares, eq(commissionShares.saleId, sales.id))
    .where(isCountedSale)
    .groupBy(commissionShares.userId);
  const currentMembers = await listMembers(db, team.id);
  const namesById = await findPartnerNames(
    db,
    [...currentMembers, ...shareTotals].map(({ userId }) => userId),
  );

  const members = [...namesById].map(([userId, name]) => ({
    userId,
    name,
    saleCount: 0,
    commissionMxn: 0,
    shareMxn: 0,
    ...sellerTotals.find((totals) => totals.userId === userId),
    ...shareTotals.find((totals) => totals.userId === userId),
  }));
  return {
    periodStart,
    periodEnd: addDays(periodStart, 6),
    saleCount: members.reduce((total, member) => total + member.saleCount, 0),
    commissionMxn: members.reduce((total, member) => total + member.commissionMxn, 0),
    members: members.sort((left, right) => right.commissionMxn - left.commissionMxn),
  };
}

export function getTeamWeek({ db, clock }: Dependencies, ownerId: string) {
  const periodStart = getWeekStart(toCancunDate(clock.getTime()));
  return readSnapshot(db, (tx) => sumTeamWeek(tx, ownerId, periodStart));
}
