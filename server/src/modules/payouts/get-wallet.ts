import { and, eq, gte, min, ne, or } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { commissionShares, payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDays, getPayDate, toCancunDate } from '../../domain/calendar.ts';
import { listProjectedPayouts } from './list-projected-payouts.ts';
import { sumPendingLines } from './pending-lines.ts';
import { selectPayouts } from './select-payouts.ts';

const RECENT_WEEK_COUNT = 8;

/** The first Friday on or after `today`: it pays the week that contains the date five days back. */
function getComingFriday(today: string): string {
  return getPayDate(addDays(today, -5));
}

function listRecentPayDates(lastPayDate: string): string[] {
  return Array.from({ length: RECENT_WEEK_COUNT }, (_, index) =>
    addDays(lastPayDate, 7 * (index + 1 - RECENT_WEEK_COUNT)),
  );
}

async function findFirstEarnedDate(db: Database, userId: string): Promise<string | null> {
  const rows = await db
    .select({ earnedAt: min(commissionShares.earnedAt) })
    .from(commissionShares)
    .where(eq(commissionShares.userId, userId));
  const { earnedAt } = getOnlyRow(rows);
  return earnedAt && toCancunDate(earnedAt);
}

export function getWallet({ db, clock }: Dependencies, userId: string) {
  const today = toCancunDate(clock.getTime());
  const isUnpaidOrRecent = or(
    ne(payouts.state, 'paid'),
    gte(payouts.payDate, addDays(today, -7 * RECENT_WEEK_COUNT)),
  );

  return readSnapshot(db, async (tx) => {
    const storedPayouts = await selectPayouts(
      tx,
      and(eq(payouts.userId, userId), isUnpaidOrRecent),
    );
    const { projectedPayouts, carryOver, account } = await listProjectedPayouts(tx, userId);
    const allPayouts = [
      ...storedPayouts.reverse().map((payout) => ({ ...payout, payoutId: payout.id })),
      ...projectedPayouts,
    ];
    const upcomingPayouts = allPayouts.filter((payout) => payout.status !== 'paid');
    const nextPayout = upcomingPayouts.find((payout) => payout.payDate >= today);

    return {
      today,
      ...(await sumPendingLines(tx, userId, today)),
      upcomingPayouts,
      carryOverMxn: carryOver.amountMxn,
      recentWeeks: listRecentPayDates(nextPayout?.payDate ?? getComingFriday(today)).map(
        (payDate) => ({
          payDate,
          amountMxn: allPayouts.find((payout) => payout.payDate === payDate)?.amountMxn ?? 0,
        }),
      ),
      account,
      firstEarnedOn: await findFirstEarnedDate(tx, userId),
    };
  });
}
