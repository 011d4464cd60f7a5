import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { type PayoutProfile, payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { listMissingCfdiFields } from '../../domain/tax-data.ts';
import { getBankName } from './clabe.ts';

const EMPTY_PROFILE: Omit<PayoutProfile, 'userId'> = {
  clabe: null,
  rfc: null,
  taxLegalName: null,
  taxRegime: null,
  taxPostalCode: null,
  wantsCfdi: false,
};

/** A partner who never saved a profile has an empty one. */
export async function getPayoutProfile(db: Database, userId: string) {
  const [row] = await db.select().from(payoutProfiles).where(eq(payoutProfiles.userId, userId));
  const profile = row ?? { userId, ...EMPTY_PROFILE };
  return {
    ...profile,
    bankName: profile.clabe && getBankName(profile.clabe),
    missingCfdiFields: listMissingCfdiFields(profile),
  };
}
