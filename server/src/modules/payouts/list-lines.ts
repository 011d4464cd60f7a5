import { and, between, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { payoutLines, payouts } from '../../db/schema/payouts.ts';
import type { Locale } from '../../domain/locale.ts';
import { type OpenBalance, sumAmounts } from '../../domain/payout.ts';
import { matchOlderThanCursor, type PageQuery, toPage } from '../../http/pagination.ts';
import { runWeekExpression } from './payout-expressions.ts';
import { projectPartnerPayouts } from './project-partner-payouts.ts';
import { selectLines } from './select-lines.ts';

type LineQuery = PageQuery & { userId: string; locale: Locale };

function matchOpenLines(balances: OpenBalance[]): SQL | undefined {
  const weekStarts = balances.flatMap((balance) => balance.weekStarts);
  return and(isNull(payoutLines.payoutId), inArray(runWeekExpression, weekStarts));
}

async function selectLinePage(tx: Database, condition: SQL | undefined, query: LineQuery) {
  const rows = await selectLines(
    tx,
    and(
      eq(payoutLines.userId, query.userId),
      condition,
      matchOlderThanCursor(payoutLines.occurredAt, payoutLines.id, query.cursor),
    ),
    query.locale,
  ).limit(query.limit + 1);
  return toPage(rows, query.limit, (line) => [line.occurredAt, line.id]);
}

/** The lines of the payouts dated `from` to `to` inclusive, whether or not their week was run. */
export function listLinesByPayDate(db: Database, query: LineQuery & { from: string; to: string }) {
  const { userId, from, to } = query;
  return readSnapshot(db, async (tx) => {
    const storedPayouts = await tx
      .select({ id: payouts.id, amountMxn: payouts.amountMxn })
      .from(payouts)
      .where(and(eq(payouts.userId, userId), between(payouts.payDate, from, to)));
    const projection = await projectPartnerPayouts(tx, userId);
    const projectedPayouts = projection.payouts.filter(
      ({ payDate }) => from <= payDate && payDate <= to,
    );
    const storedIds = storedPayouts.map(({ id }) => id);
    const condition = or(
      inArray(payoutLines.payoutId, storedIds),
      matchOpenLines(projectedPayouts),
    );
    return {
      ...(await selectLinePage(tx, condition, query)),
      totalMxn: sumAmounts([...storedPayouts, ...projectedPayouts]),
    };
  });
}

/** The open lines that no coming run pays, because their sum is negative or under the minimum. */
export function listCarryOverLines(db: Database, query: LineQuery) {
  return readSnapshot(db, async (tx) => {
    const { carryOver } = await projectPartnerPayouts(tx, query.userId);
    return {
      ...(await selectLinePage(tx, matchOpenLines([carryOver]), query)),
      totalMxn: carryOver.amountMxn,
    };
  });
}
