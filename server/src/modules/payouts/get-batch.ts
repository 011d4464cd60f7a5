import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutAttempts, payoutBatches, payouts } from '../../db/schema/payouts.ts';
import { createNotFoundError } from '../../errors.ts';
import { selectBatches } from './list-batches.ts';
import { maskAccount } from './mask-account.ts';

export async function getBatchProgress(db: Database, batchId: string) {
  const [batch] = await selectBatches(db, eq(payoutBatches.id, batchId));
  if (!batch) throw createNotFoundError('Payout batch');
  return batch;
}

export function selectTransfers(db: Database, batchId: string) {
  return db
    .select({
      payoutId: payouts.id,
      userId: payouts.userId,
      amountMxn: payouts.amountMxn,
      payDate: payouts.payDate,
      clabe: payoutAttempts.clabe,
      legalName: payoutAttempts.legalName,
      state: payoutAttempts.state,
      failureReason: payoutAttempts.failureReason,
    })
    .from(payoutAttempts)
    .innerJoin(payouts, eq(payouts.id, payoutAttempts.payoutId))
    .where(eq(payoutAttempts.batchId, batchId))
    .orderBy(payoutAttempts.legalName, payouts.payDate, payouts.id);
}

export async function getPayoutBatch(db: Database, batchId: string) {
  const batch = await getBatchProgress(db, batchId);
  const transfers = await selectTransfers(db, batchId);
  return {
    ...batch,
    transfers: transfers.map(({ clabe, ...transfer }) => ({
      ...transfer,
      account: maskAccount(clabe),
    })),
  };
}
