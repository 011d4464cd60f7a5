import { eq, lte, sql } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  getHoldReason,
  getLastClosedWeek,
  getPeriod,
  type OpenWeek,
  projectPayouts,
  sumAmounts,
} from '../../domain/payout.ts';
import { isWeekRun } from './is-week-run.ts';
import type { PayoutRunInput } from './operator-schemas.ts';
import { runWeekExpression } from './payout-expressions.ts';
import { selectOpenWeeks } from './project-partner-payouts.ts';

const MAX_ITEM_COUNT = 200;

/** What `runPayouts` would create now, earlier weeks included. `items` are the largest payouts. */
export async function previewPayoutRun(
  { db, clock }: Dependencies,
  { periodStart }: PayoutRunInput,
) {
  const openWeeksByUserId = new Map<string, OpenWeek[]>();
  for (const week of await selectOpenWeeks(db, lte(runWeekExpression, periodStart))) {
    openWeeksByUserId.set(week.userId, [...(openWeeksByUserId.get(week.userId) ?? []), week]);
  }
  const partners = await db
    .select({ userId: users.id, partnerName: users.name, clabe: payoutProfiles.clabe })
    .from(users)
    .leftJoin(payoutProfiles, eq(payoutProfiles.userId, users.id))
    .where(sql`${users.id} = any(${sql.param([...openWeeksByUserId.keys()])})`);

  const projections = partners.map((partner) => ({
    partner,
    ...projectPayouts(openWeeksByUserId.get(partner.userId) ?? []),
  }));
  const items = projections.flatMap(({ partner: { clabe, ...partner }, payouts }) =>
    payouts.map(({ payDate, amountMxn, saleCount }) => ({
      ...partner,
      payDate,
      amountMxn,
      saleCount,
      holdReason: getHoldReason(clabe ? 'scheduled' : 'held'),
    })),
  );
  return {
    ...getPeriod(periodStart),
    isClosed: periodStart <= getLastClosedWeek(clock.getTime()),
    isRun: await isWeekRun(db, periodStart),
    payoutCount: items.length,
    totalMxn: sumAmounts(items),
    heldCount: items.filter((item) => item.holdReason).length,
    carryOverCount: projections.filter(({ carryOver }) => carryOver.amountMxn !== 0).length,
    items: items.sort((left, right) => right.amountMxn - left.amountMxn).slice(0, MAX_ITEM_COUNT),
  };
}
