import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import type { Session } from '../../db/schema/accounts.ts';
import {
  clabeChanges,
  type PayoutProfile,
  payoutProfiles,
} from '../../db/schema/payout-profiles.ts';
import { payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getClabeLastDigits } from '../../domain/clabe.ts';
import { getTaxpayerKind, isRegimeAllowed } from '../../domain/tax-data.ts';
import { createValidationError } from '../../errors.ts';
import { enqueueJobs } from '../../jobs/define-job.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { assertAccountExists } from '../accounts/assert-account-exists.ts';
import { assertRecentlyAuthenticated } from '../accounts/reauthenticate.ts';
import { getBankName } from './clabe.ts';
import { getPayoutProfile } from './get-payout-profile.ts';
import { sendClabeMailJob } from './jobs.ts';

async function lockProfile(tx: Database, userId: string): Promise<PayoutProfile> {
  await tx.insert(payoutProfiles).values({ userId }).onConflictDoNothing();
  return getOnlyRow(
    await tx.select().from(payoutProfiles).where(eq(payoutProfiles.userId, userId)).for('update'),
  );
}

function assertValidProfile(profile: PayoutProfile, storedProfile: PayoutProfile): void {
  const { clabe, rfc, taxRegime } = profile;
  if (storedProfile.clabe && !clabe) {
    const message = 'can be replaced but not cleared';
    throw createValidationError({ path: 'clabe', code: 'required', message });
  }
  if (rfc && taxRegime && !isRegimeAllowed(taxRegime, rfc)) {
    const message = `regime ${taxRegime} does not apply to the RFC of a ${getTaxpayerKind(rfc)}`;
    throw createValidationError({ path: 'taxRegime', code: 'tax_regime_mismatch', message });
  }
}

async function recordClabeChange(tx: Database, userId: string, clabe: string, now: Date) {
  const changes = await tx
    .insert(clabeChanges)
    .values({
      userId,
      bankName: getBankName(clabe),
      lastDigits: getClabeLastDigits(clabe),
      createdAt: now,
    })
    .returning({ clabeChangeId: clabeChanges.id });
  await enqueueJobs(tx, sendClabeMailJob, changes);
}

/** A hold is derived from the missing CLABE, so releasing it needs only the event. */
async function publishReleasedPayouts(tx: Database, userId: string) {
  const releasedPayouts = await tx
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.userId, userId), eq(payouts.state, 'scheduled')));
  await publishEvents(
    tx,
    releasedPayouts.map(({ id }) => ({ type: 'payout.updated', id, userId })),
  );
}

/** A field that `changes` omits keeps its value, so each screen sends only its own. */
export function savePayoutProfile(
  { db, clock }: Dependencies,
  session: Session,
  changes: Partial<Omit<PayoutProfile, 'userId'>>,
) {
  const { userId } = session;
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    await assertAccountExists(tx, userId);
    const storedProfile = await lockProfile(tx, userId);
    const profile = { ...storedProfile, ...changes };
    assertValidProfile(profile, storedProfile);
    if (profile.clabe && profile.clabe !== storedProfile.clabe) {
      assertRecentlyAuthenticated(session, now);
      await recordClabeChange(tx, userId, profile.clabe, now);
      if (!storedProfile.clabe) await publishReleasedPayouts(tx, userId);
    }
    await tx.update(payoutProfiles).set(profile).where(eq(payoutProfiles.userId, userId));
    return getPayoutProfile(tx, userId);
  });
}
