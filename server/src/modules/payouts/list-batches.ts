import { and, desc, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type ATTEMPT_STATES, payoutAttempts, payoutBatches } from '../../db/schema/payouts.ts';
import { matchOlderThanCursor, type PageQuery, toPage } from '../../http/pagination.ts';

export function selectBatches(db: Database, condition: SQL | undefined) {
  const countAttempts = (state: (typeof ATTEMPT_STATES)[number]) =>
    db.$count(
      payoutAttempts,
      and(eq(payoutAttempts.batchId, payoutBatches.id), eq(payoutAttempts.state, state)),
    );
  return db
    .select({
      ...getTableColumns(payoutBatches),
      pendingCount: countAttempts('pending'),
      paidCount: countAttempts('paid'),
      failedCount: countAttempts('failed'),
    })
    .from(payoutBatches)
    .where(condition)
    .orderBy(desc(payoutBatches.createdAt), desc(payoutBatches.id));
}

/** Omits the batches that found nothing due. */
export async function listPayoutBatches(db: Database, { limit, cursor }: PageQuery) {
  const rows = await selectBatches(
    db,
    and(
      gt(payoutBatches.payoutCount, 0),
      matchOlderThanCursor(payoutBatches.createdAt, payoutBatches.id, cursor),
    ),
  ).limit(limit + 1);
  return toPage(rows, limit, (batch) => [batch.createdAt, batch.id]);
}
