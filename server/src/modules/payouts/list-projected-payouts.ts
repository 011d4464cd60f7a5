import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { getHoldReason, type PayoutStatus } from '../../domain/payout.ts';
import { maskAccount } from './mask-account.ts';
import { projectPartnerPayouts } from './project-partner-payouts.ts';

/** The partner's projected payouts, described as they will be once they are stored. */
export async function listProjectedPayouts(db: Database, userId: string) {
  const { payouts, carryOver } = await projectPartnerPayouts(db, userId);
  const [profile] = await db
    .select({ clabe: payoutProfiles.clabe })
    .from(payoutProfiles)
    .where(eq(payoutProfiles.userId, userId));
  const account = profile?.clabe ? maskAccount(profile.clabe) : null;
  const status: PayoutStatus = account ? 'scheduled' : 'held';
  const projectedPayouts = payouts.map((payout) => ({
    ...payout,
    payoutId: null,
    status,
    holdReason: getHoldReason(status),
    account,
  }));
  return { projectedPayouts, carryOver, account };
}
