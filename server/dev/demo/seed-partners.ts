import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import { type User, users } from '../../src/db/schema/accounts.ts';
import type { Operator } from '../../src/db/schema/operators.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { getCurpBirthDate } from '../../src/domain/identity.ts';
import { decideKycSubmission } from '../../src/modules/identity/decide-kyc-submission.ts';
import { submitKyc } from '../../src/modules/identity/submit-kyc.ts';
import { savePayoutProfile } from '../../src/modules/payout-profiles/save-payout-profile.ts';
import { drawIdentityPhotos } from './draw-identity-photos.ts';
import { type DemoIdentity, PARTNER_PROFILES, type PartnerProfile } from './partner-profiles.ts';
import { PARTNER_LOGINS, type PartnerKey } from './test-logins.ts';

export const PARTNER_KEYS = Object.keys(PARTNER_PROFILES) as PartnerKey[];

export async function submitIdentity(
  dependencies: Dependencies,
  admin: Operator,
  partner: User,
  identity: DemoIdentity,
): Promise<void> {
  const { legalName, curp, decision } = identity;
  const birthDate = getCurpBirthDate(curp);
  const photos = await drawIdentityPhotos(identity, birthDate);
  const input = { legalName, curp, birthDate, hasConsented: true as const, ...photos };
  const submission = await submitKyc(dependencies, partner, input);
  if (decision) await decideKycSubmission(dependencies, admin, submission.id, decision);
}

/** Saves `changes` as from a device that has just verified a code. */
export function saveDemoPayoutProfile(
  dependencies: Dependencies,
  partner: User,
  changes: NonNullable<PartnerProfile['payoutProfile']>,
) {
  const session = {
    id: randomUUID(),
    userId: partner.id,
    codeVerifiedAt: dependencies.clock.getTime(),
  };
  return savePayoutProfile(dependencies, session, changes);
}

async function createPartner(dependencies: Dependencies, admin: Operator, key: PartnerKey) {
  const { db, clock } = dependencies;
  const { name, partnerType, zone, identity, payoutProfile } = PARTNER_PROFILES[key];
  const { email } = PARTNER_LOGINS[key];
  const partner = getOnlyRow(
    await db
      .insert(users)
      .values({ email, name, partnerType, zone, createdAt: clock.getTime() })
      .returning(),
  );
  if (identity?.decision?.state === 'approved')
    await submitIdentity(dependencies, admin, partner, identity);
  if (payoutProfile) await saveDemoPayoutProfile(dependencies, partner, payoutProfile);
  return getOnlyRow(await db.select().from(users).where(eq(users.id, partner.id)));
}

/** Creates every account. Only approved identities are submitted; the others are recent events. */
export async function seedPartners(dependencies: Dependencies, admin: Operator) {
  const entries = await Promise.all(
    PARTNER_KEYS.map(async (key) => [key, await createPartner(dependencies, admin, key)]),
  );
  return Object.fromEntries(entries) as Record<PartnerKey, User>;
}
