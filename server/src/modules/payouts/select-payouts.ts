import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { payoutAttempts, payouts } from '../../db/schema/payouts.ts';
import { getHoldReason } from '../../domain/payout.ts';
import { createNotFoundError } from '../../errors.ts';
import { maskAccount } from './mask-account.ts';
import { cfdiStatusExpression, payoutStatusExpression } from './payout-expressions.ts';

/** The payouts that match `condition`, latest first, with their partner and latest attempt. */
export async function selectPayouts(db: Database, condition: SQL | undefined, limit?: number) {
  const query = db
    .select({
      ...getTableColumns(payouts),
      partnerName: users.name,
      partnerEmail: users.email,
      partnerDeletedAt: users.deletedAt,
      status: payoutStatusExpression,
      cfdiStatus: cfdiStatusExpression,
      clabe: sql<string | null>`coalesce(${payoutAttempts.clabe}, ${payoutProfiles.clabe})`,
      failureReason: payoutAttempts.failureReason,
      resolvedAt: payoutAttempts.resolvedAt,
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.userId))
    .leftJoin(payoutProfiles, eq(payoutProfiles.userId, payouts.userId))
    .leftJoin(
      payoutAttempts,
      and(eq(payoutAttempts.payoutId, payouts.id), eq(payoutAttempts.batchId, payouts.batchId)),
    )
    .where(condition)
    .orderBy(desc(payouts.payDate), desc(payouts.id));
  const rows = await (limit ? query.limit(limit) : query);

  return rows.map(({ clabe, resolvedAt, ...payout }) => ({
    ...payout,
    holdReason: getHoldReason(payout.status),
    account: clabe ? maskAccount(clabe) : null,
    paidAt: payout.state === 'paid' ? resolvedAt : null,
  }));
}

/** With `userId`, another partner's payout is not found. */
export async function getPayout(db: Database, payoutId: string, userId?: string) {
  const [payout] = await selectPayouts(
    db,
    and(eq(payouts.id, payoutId), userId ? eq(payouts.userId, userId) : undefined),
  );
  if (!payout) throw createNotFoundError('Payout');
  return payout;
}
