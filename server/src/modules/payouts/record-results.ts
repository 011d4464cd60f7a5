import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { payoutAttempts, payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMoney } from '../../domain/money.ts';
import { createConflictError } from '../../errors.ts';
import { payoutsText } from '../../i18n/payouts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { announcePayouts } from './announce-payouts.ts';
import { getBatchProgress } from './get-batch.ts';
import { lockPayouts } from './lock-payouts.ts';
import type { TransferResult } from './operator-schemas.ts';
import { getPayout } from './select-payouts.ts';

/** Applies `result` to the pending attempts that match `condition`, and returns their count. */
async function resolveAttempts(
  tx: Database,
  condition: SQL | undefined,
  { state, reason }: TransferResult,
  now: Date,
): Promise<number> {
  const attempts = await tx
    .update(payoutAttempts)
    .set({ state, failureReason: state === 'failed' ? reason : null, resolvedAt: now })
    .where(and(condition, eq(payoutAttempts.state, 'pending')))
    .returning({ payoutId: payoutAttempts.payoutId });
  const resolvedPayouts = await tx
    .update(payouts)
    .set({ state })
    .where(sql`${payouts.id} = any(${sql.param(attempts.map((attempt) => attempt.payoutId))})`)
    .returning({ id: payouts.id, userId: payouts.userId, amountMxn: payouts.amountMxn });
  await announcePayouts(tx, resolvedPayouts, {
    target: 'payout',
    now,
    getText: (locale, payout) => payoutsText[locale][state](formatMoney(payout.amountMxn)),
  });
  return resolvedPayouts.length;
}

/** Records the bank's result for one attempt. A repeat is ignored; a contradiction is refused. */
export function recordPayoutResult(
  { db, clock }: Dependencies,
  operator: Operator,
  payoutId: string,
  { batchId, ...result }: TransferResult & { batchId: string },
) {
  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    const payout = await getPayout(tx, payoutId);
    const isAttempt = and(
      eq(payoutAttempts.payoutId, payoutId),
      eq(payoutAttempts.batchId, batchId),
    );
    const [attempt] = await tx.select().from(payoutAttempts).where(isAttempt);
    if (!attempt) {
      throw createConflictError(
        'payout_not_in_batch',
        `Batch ${batchId} has no payout ${payoutId}`,
      );
    }
    if (attempt.state === result.state) return payout;
    if (attempt.state !== 'pending') {
      throw createConflictError(
        'result_already_recorded',
        `The attempt in batch ${batchId} is already ${attempt.state}, received ${result.state}`,
      );
    }

    const now = clock.getTime();
    await resolveAttempts(tx, isAttempt, result, now);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: 'payout.record_result',
      entityId: payoutId,
      details: { batchId, state: result.state },
      createdAt: now,
    });
    return getPayout(tx, payoutId);
  });
}

/** Records one result for each of the batch's attempts that has none yet. */
export function recordBatchResult(
  { db, clock }: Dependencies,
  operator: Operator,
  batchId: string,
  result: TransferResult,
) {
  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    const { pendingCount } = await getBatchProgress(tx, batchId);
    if (pendingCount === 0) return { payoutCount: 0 };

    const now = clock.getTime();
    const payoutCount = await resolveAttempts(tx, eq(payoutAttempts.batchId, batchId), result, now);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: 'payout_batch.record_result',
      entityId: batchId,
      details: { state: result.state, payoutCount },
      createdAt: now,
    });
    return { payoutCount };
  });
}
