import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { payoutAttempts, payoutBatches, payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { sumAmounts } from '../../domain/payout.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { publishPayoutUpdates } from './announce-payouts.ts';
import { lockPayouts } from './lock-payouts.ts';
import { matchDuePayouts } from './payout-expressions.ts';

/** The beneficiary is the name on the verified identity, which the partner cannot edit. */
async function insertAttempts(tx: Database, batchId: string, today: string): Promise<void> {
  await tx.execute(sql`
    insert into payout_attempts (batch_id, payout_id, clabe, legal_name, state)
    select ${batchId}, payouts.id, payout_profiles.clabe,
      coalesce(kyc_submissions.legal_name, payout_profiles.tax_legal_name, users.name), 'pending'
    from payouts
    join payout_profiles on payout_profiles.user_id = payouts.user_id
    join users on users.id = payouts.user_id
    left join kyc_submissions
      on kyc_submissions.user_id = payouts.user_id and kyc_submissions.state = 'approved'
    where ${matchDuePayouts(today)}`);
}

/** Exports every payout that is due, each to its partner's current CLABE. */
export function createPayoutBatch({ db, clock }: Dependencies, operator: Operator) {
  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    const now = clock.getTime();
    const { id } = getOnlyRow(
      await tx
        .insert(payoutBatches)
        .values({ payoutCount: 0, totalMxn: 0, createdAt: now })
        .returning(),
    );
    await insertAttempts(tx, id, toCancunDate(now));
    const exportedPayouts = await tx
      .update(payouts)
      .set({ state: 'scheduled', batchId: id })
      .from(payoutAttempts)
      .where(and(eq(payoutAttempts.batchId, id), eq(payoutAttempts.payoutId, payouts.id)))
      .returning({ id: payouts.id, userId: payouts.userId, amountMxn: payouts.amountMxn });

    const totals = { payoutCount: exportedPayouts.length, totalMxn: sumAmounts(exportedPayouts) };
    await tx.update(payoutBatches).set(totals).where(eq(payoutBatches.id, id));
    await publishPayoutUpdates(tx, exportedPayouts);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: 'payout_batch.create',
      entityId: id,
      details: totals,
      createdAt: now,
    });
    return { id, ...totals, createdAt: now };
  });
}
