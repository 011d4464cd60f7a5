import { desc, eq } from 'drizzle-orm';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { payoutAttempts, payoutBatches } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getPayoutDetail } from './get-payout-detail.ts';
import { maskAccount } from './mask-account.ts';

/** A payout with its lines, its exports and the tax data that its CFDI needs. */
export async function getOperatorPayout({ db }: Dependencies, payoutId: string, locale: Locale) {
  const payout = await getPayoutDetail(db, { payoutId, locale });
  const attempts = await db
    .select({
      batchId: payoutAttempts.batchId,
      exportedAt: payoutBatches.createdAt,
      clabe: payoutAttempts.clabe,
      state: payoutAttempts.state,
      failureReason: payoutAttempts.failureReason,
      resolvedAt: payoutAttempts.resolvedAt,
    })
    .from(payoutAttempts)
    .innerJoin(payoutBatches, eq(payoutBatches.id, payoutAttempts.batchId))
    .where(eq(payoutAttempts.payoutId, payoutId))
    .orderBy(desc(payoutBatches.createdAt));
  const [taxData] = await db
    .select({
      rfc: payoutProfiles.rfc,
      taxLegalName: payoutProfiles.taxLegalName,
      taxRegime: payoutProfiles.taxRegime,
      taxPostalCode: payoutProfiles.taxPostalCode,
    })
    .from(payoutProfiles)
    .where(eq(payoutProfiles.userId, payout.userId));
  return {
    ...payout,
    attempts: attempts.map(({ clabe, ...attempt }) => ({
      ...attempt,
      account: maskAccount(clabe),
    })),
    taxData: taxData ?? null,
  };
}
