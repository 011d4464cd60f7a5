import { eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { payoutLines, payoutRuns } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDays, getPayDate } from '../../domain/calendar.ts';
import { formatDate } from '../../domain/date-format.ts';
import { formatMoney } from '../../domain/money.ts';
import { getLastClosedWeek, getPeriod, sumAmounts } from '../../domain/payout.ts';
import { createValidationError } from '../../errors.ts';
import { payoutsText } from '../../i18n/payouts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { announcePayouts } from './announce-payouts.ts';
import { createWeekPayouts } from './create-week-payouts.ts';
import { isWeekRun } from './is-week-run.ts';
import { lockPayouts } from './lock-payouts.ts';
import type { PayoutRunInput } from './operator-schemas.ts';
import { runWeekExpression } from './payout-expressions.ts';

/** The earliest week that has an open line and no run, or else `periodStart`. */
async function findFirstWeekToRun(tx: Database, periodStart: string): Promise<string> {
  const rows = await tx
    .select({ weekStart: sql<string>`least(min(${runWeekExpression}), ${periodStart})` })
    .from(payoutLines)
    .where(isNull(payoutLines.payoutId));
  return getOnlyRow(rows).weekStart;
}

async function runWeek(
  tx: Database,
  { periodStart, operator, now }: { periodStart: string; operator: Operator | null; now: Date },
): Promise<void> {
  const payouts = await createWeekPayouts(tx, periodStart, now);
  const totals = { payoutCount: payouts.length, totalMxn: sumAmounts(payouts) };
  await tx.insert(payoutRuns).values({ periodStart, ...totals, createdAt: now });
  await recordAuditEntry(tx, {
    operatorId: operator?.id,
    action: 'payout_run.create',
    entityId: periodStart,
    details: totals,
    createdAt: now,
  });

  const payDate = getPayDate(periodStart);
  await announcePayouts(tx, payouts, {
    target: 'wallet',
    now,
    getText: (locale, payout) => {
      const text = payoutsText[locale];
      const amount = formatMoney(payout.amountMxn);
      if (payout.isHeld) return text.held(amount);
      return text.scheduled(amount, formatDate(payDate, locale, 'longWeekdayDayMonth'));
    },
  });
}

/**
 * Runs the closed week `periodStart`, after any earlier week not yet run. Repeating it changes
 * nothing. `operator` is null for the scheduled task.
 */
export async function runPayouts(
  { db, clock }: Dependencies,
  operator: Operator | null,
  { periodStart }: PayoutRunInput,
) {
  const now = clock.getTime();
  const lastClosedWeek = getLastClosedWeek(now);
  if (periodStart > lastClosedWeek) {
    throw createValidationError({
      path: 'periodStart',
      code: 'week_not_closed',
      message: `must start a week that has ended; the latest is ${lastClosedWeek}`,
    });
  }

  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    if (!(await isWeekRun(tx, periodStart))) {
      const firstWeek = await findFirstWeekToRun(tx, periodStart);
      for (let week = firstWeek; week <= periodStart; week = addDays(week, 7)) {
        await runWeek(tx, { periodStart: week, operator, now });
      }
    }
    const [run] = await tx.select().from(payoutRuns).where(eq(payoutRuns.periodStart, periodStart));
    return {
      ...getPeriod(periodStart),
      payoutCount: run?.payoutCount ?? 0,
      totalMxn: run?.totalMxn ?? 0,
    };
  });
}
